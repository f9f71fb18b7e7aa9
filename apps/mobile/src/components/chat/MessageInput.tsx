import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** It grows by itself on a phone, where the return key starts a new line and never submits. */
export function MessageInput(props: TextInputProps): ReactNode {
  return <TextInput multiline submitBehavior="newline" {...props} />;
}
