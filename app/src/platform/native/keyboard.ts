import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import * as Controller from 'react-native-keyboard-controller';

export const KeyboardProvider: ComponentType<Required<PropsWithChildren>> = Controller.KeyboardProvider;

/** Scrolls the focused field clear of the keyboard. */
export const KeyboardScrollView: ComponentType<ScrollViewProps & { bottomOffset?: number }> =
  Controller.KeyboardAwareScrollView;

/** Rides on top of the keyboard. */
export const KeyboardStickyView: ComponentType<ViewProps & { offset?: { opened: number } }> =
  Controller.KeyboardStickyView;

/** Shrinks to the room that the keyboard leaves. */
export const KeyboardAvoidingView: ComponentType<ViewProps & { behavior: 'padding'; keyboardVerticalOffset: number }> =
  Controller.KeyboardAvoidingView;
