import './platform/polyfills';
import './platform/native/start';
