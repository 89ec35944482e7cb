import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Covers the whole window while it is rendered. Left alone, an iPhone would turn it upright. */
export function Overlay(props: ModalProps): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent supportedOrientations={['portrait', 'landscape']} {...props} />
  );
}
