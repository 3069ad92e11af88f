import { CartScreen } from '../../screens/authenticated/Cart';
import { PaymentScreen } from '../../screens/authenticated/Payment';
import { PosScreen } from '../../screens/authenticated/Pos';

export const tabScreens = { Pos: PosScreen };

export const stackScreens = { Cart: CartScreen, Payment: PaymentScreen };
