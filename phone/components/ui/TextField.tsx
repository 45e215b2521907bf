import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '@mantel/common/constants/fonts';
import { RADII } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { IconButton } from './AppButton';
import { AppText } from './AppText';

export function ErrorText({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="smallLabel" tone="error">
      {message}
    </AppText>
  );
}

interface InputBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function InputBox({ label, trailing, ...inputProps }: InputBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox]}>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps<Values extends FieldValues> extends InputBoxProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A form's input, with its label and its validation error. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" tone="secondaryText">
        {inputProps.label}
      </AppText>
      <InputBox value={field.value} onChangeText={field.onChange} {...inputProps} />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

export function PasswordField<Values extends FieldValues>(
  fieldProps: Omit<TextFieldProps<Values>, 'label'>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      autoComplete="current-password"
      enterKeyHint="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 5 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 3,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
