import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Enter sends, and Shift+Enter starts a new line. A text area has to be told to grow. */
export function MessageInput({ onSubmitEditing, ...props }: TextInputProps): ReactNode {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  useLayoutEffect(() => {
    if (!input.current) return;
    input.current.style.height = '0';
    input.current.style.height = `${input.current.scrollHeight}px`;
  }, [props.value]);

  return (
    <TextInput
      ref={input}
      multiline
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing) return;
        event.preventDefault();
        onSubmitEditing?.({ ...event, nativeEvent: { text: props.value ?? '' } });
      }}
      {...props}
    />
  );
}
