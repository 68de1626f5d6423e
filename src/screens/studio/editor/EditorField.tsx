import { useContext, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldPathValue } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../../components/common';
import type { EventFieldName, EventFormValues } from '../../../utils/eventForm';
import { FieldViewsContext } from './useErrorScroll';

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

interface EditorFieldProps<Name extends EventFieldName> {
  name: Name;
  children: (field: FieldBinding<FieldPathValue<EventFormValues, Name>>) => ReactNode;
}

interface EditorTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'error'> {
  name: 'title' | 'venueName' | 'address' | 'onlineUrl' | 'capacity' | 'price' | 'description';
}

/** Binds any control to a field of the form, and registers its view for scrolling to an error. */
export function EditorField<Name extends EventFieldName>({
  name,
  children,
}: EditorFieldProps<Name>): ReactElement {
  const fieldViews = useContext(FieldViewsContext);
  const { field, fieldState } = useController<EventFormValues, Name>({ name });

  function registerView(view: View | null): void {
    if (view) fieldViews.set(name, view);
    else fieldViews.delete(name);
  }

  return (
    <View ref={registerView} collapsable={false}>
      {children({ value: field.value, error: fieldState.error?.message, onChange: field.onChange })}
    </View>
  );
}

/** `onChangeText` runs after the form is updated. */
export function EditorTextField({
  name,
  onChangeText,
  ...textProps
}: EditorTextFieldProps): ReactElement {
  return (
    <EditorField name={name}>
      {({ value, error, onChange }) => (
        <TextField
          {...textProps}
          value={value}
          error={error}
          onChangeText={text => {
            onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    </EditorField>
  );
}
