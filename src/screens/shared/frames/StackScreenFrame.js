import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/buttons/IconButton.js';
import TopBarButton from '../../../components/buttons/TopBarButton.js';
import ScreenFrame from '../../../components/layout/ScreenFrame.js';
import TopBar from '../../../components/layout/TopBar.js';
import { colors, spacing } from '../../../theme/index.js';
import FocusedToastOutlet from './FocusedToastOutlet.js';

/** The frame of a pushed screen. An editor has Cancel where other screens have Back. */
export default function StackScreenFrame({
  title,
  isEditor = false,
  trailing,
  children,
  ...frameProps
}) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();

  const leading = isEditor ? (
    <TopBarButton title="Cancel" onPress={goBack} />
  ) : (
    <IconButton
      icon="chevron-back"
      label="Back"
      color={colors.inverseText}
      onPress={goBack}
      style={styles.back}
    />
  );

  return (
    <ScreenFrame
      topBar={<TopBar title={title} leading={leading} trailing={trailing} />}
      toast={<FocusedToastOutlet />}
      {...frameProps}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -spacing.lg },
});
