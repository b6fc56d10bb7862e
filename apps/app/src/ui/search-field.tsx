import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { TextField, type TextFieldProps } from './text-field';

const styles = StyleSheet.create({ lens: { paddingLeft: 12 } });

export function SearchField(props: TextFieldProps & { value: string; onChangeText(text: string): void }): ReactElement {
  return (
    <TextField
      hidesLabel
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View style={styles.lens}>
          <Icon of={Search} tone="muted" />
        </View>
      }
      trailing={
        props.value ? (
          <IconButton icon={X} tone="muted" label="Limpar a busca" onPress={() => props.onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}
