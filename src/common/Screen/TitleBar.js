import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'common/Button/Button';
import {ScreenTitle, Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {memo} from 'react';
import {View} from 'react-native';
import {useLargeText} from 'theme/useLargeText';
import styles from './styles';

function TitleBar({title, subtitle, root, tools, actions}) {
  const navigation = useNavigation();
  const lines = useLargeText() ? 2 : 1;
  return (
    <View
      style={[
        styles.titleRow,
        root && styles.rootTitleRow,
        tools && styles.wideTitleRow,
      ]}>
      {root ? null : (
        <IconButton
          icon="arrow-left"
          label={strings.back}
          onPress={navigation.goBack}
        />
      )}
      <View
        style={[
          tools ? styles.titlesBesideTools : styles.titles,
          !actions && styles.titlesAlone,
        ]}>
        <ScreenTitle numberOfLines={subtitle ? lines : 2}>{title}</ScreenTitle>
        {subtitle ? <Small numberOfLines={lines}>{subtitle}</Small> : null}
      </View>
      {tools ? <View style={styles.wideTools}>{tools}</View> : null}
      {actions}
    </View>
  );
}

export default memo(TitleBar);
