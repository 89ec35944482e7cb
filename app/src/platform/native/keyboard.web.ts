// A browser resizes the page around its keyboard by itself.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardProvider: typeof Fragment = Fragment;
export const KeyboardScrollView: typeof ScrollView = ScrollView;
export const KeyboardStickyView: typeof View = View;
export const KeyboardAvoidingView: typeof View = View;
