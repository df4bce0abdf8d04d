import { useState, type ReactElement, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "../accessibility";
import { createThemedStyles, radius, spacing, typography, useTheme } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  error?: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, isLabelHidden, icon, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={styles.inputContainer}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            isFocused && styles.focusedInput,
            error !== undefined && styles.invalidInput,
            style,
          ]}
        />
        {icon && <Icon name={icon} color="muted" style={styles.icon} />}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  inputContainer: { justifyContent: "center" },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  inputWithIcon: { paddingStart: 40 },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.tones.danger.foreground },
  icon: { position: "absolute", start: spacing.md, pointerEvents: "none" },
}));
