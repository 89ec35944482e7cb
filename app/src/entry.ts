import './platform/polyfills';
import './features/shell/start';
