import { FlirtsScreen } from '../../screens/flirts/FlirtsScreen';
import { useIsMember } from '../stages';

export const flirtsRoutes = {
  Flirts: { screen: FlirtsScreen, if: useIsMember, linking: 'flirts' },
};
