import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Focuses the field `name`, if one is given, once the screen's opening transition has ended. With
 * `autoFocus`, iOS ignores `selectTextOnFocus`, and KeyboardAvoidingView misses the keyboard.
 */
export default function useInitialFocus(form, name) {
  const navigation = useNavigation();
  useEffect(() => {
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (name && !data.closing) form.setFocus(name);
    });
    return unsubscribe;
  }, [navigation, form, name]);
}
