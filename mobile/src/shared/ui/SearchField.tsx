import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../theme";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_SEARCH_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={label}
        placeholder={label}
        isLabelHidden
        icon="search"
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" label={t("actions.clearSearch")} onPress={() => onChangeText("")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: { paddingEnd: MIN_TOUCH_SIZE },
  clearButton: { position: "absolute", end: 0 },
});
