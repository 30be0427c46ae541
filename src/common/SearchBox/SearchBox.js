import {IconButton} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {useWideScreen} from 'common/Screen/WideScreen';
import strings from 'localization/strings';
import {TextInput, View} from 'react-native';
import {colors} from 'theme/index';
import styles from './styles';

export default function SearchBox({value, onChange, autoFocus}) {
  return (
    <View style={[styles.box, useWideScreen() && styles.besideTitle]}>
      <TextInput
        aria-label={strings.search.label}
        placeholder={strings.search.placeholder}
        placeholderTextColor={colors.placeholder}
        dataSet={{search: true}}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" tone="muted" />
      </View>
      {value ? (
        <IconButton
          icon="close"
          label={strings.search.clear}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
