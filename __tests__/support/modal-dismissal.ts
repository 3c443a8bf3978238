import type {Component} from 'react';
import {Modal} from 'react-native';
import type {ModalProps} from 'react-native';

// Jest runs as iOS, but React Native's mock of Modal omits that platform's onDismiss event.
Modal.prototype.componentDidUpdate = function (
  this: Component<ModalProps>,
  previousProps: ModalProps,
) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};
