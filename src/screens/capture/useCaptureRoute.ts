import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { HomeTabParamList } from '../../navigation/types';

type CaptureProps = BottomTabScreenProps<HomeTabParamList, 'Capture'>;

export function useCaptureRoute() {
  return {
    params: useRoute<CaptureProps['route']>().params,
    navigation: useNavigation<CaptureProps['navigation']>(),
  };
}
