import { BackHandler } from 'react-native';

export interface BackGesture {
  /** The latest handler receives the gesture in place of the router. Returns its removal. */
  addHandler: (handleBack: () => void) => () => void;
}

export const deviceBackGesture: BackGesture = {
  addHandler: (handleBack) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  },
};
