import { useRef, useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { FONTS } from '@mantel/common/constants/fonts';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { useServices } from '@/hooks/useServices';
import { ErrorText } from './ErrorText';
import { Focusable } from './Focusable';

const RADIUS = 18;

interface TvTextInputProps extends TextInputProps {
  label: string;
  isPreferred?: boolean;
}

/** A bare input traps the D-pad on Android TV, so a control around it opens the keyboard. */
export function TvTextInput({ label, isPreferred, ...inputProps }: TvTextInputProps) {
  const styles = useStyles();
  const { requestFocus } = useServices().remoteControl;
  const controlRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Focusable
      viewRef={controlRef}
      role="group"
      label={`Edit ${label}`}
      radius={RADIUS}
      isPreferred={isPreferred}
      onPress={() => inputRef.current?.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={false}
        placeholderTextColor={BOARD_COLORS.secondaryText}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        onSubmitEditing={() => controlRef.current && requestFocus(controlRef.current)}
        style={[styles.input, isEditing && styles.editing]}
        {...inputProps}
      />
    </Focusable>
  );
}

interface TvTextFieldProps<Values extends FieldValues> extends TvTextInputProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A form's input, with its label and its validation error. */
export function TvTextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: TvTextFieldProps<Values>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <BoardText size="label" weight="medium" isSecondary>
        {inputProps.label}
      </BoardText>
      <TvTextInput value={field.value} onChangeText={field.onChange} {...inputProps} />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createScaledStyles({
  field: { gap: 12 },
  input: {
    height: 76,
    paddingHorizontal: 24,
    paddingVertical: 0,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: BOARD_COLORS.fill,
    backgroundColor: BOARD_COLORS.subtleFill,
    color: BOARD_COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 30,
  },
  editing: { borderColor: BOARD_COLORS.text },
});
