import { CommissionScreen } from '../../screens/authenticated/Commission';
import { MyPayScreen } from '../../screens/authenticated/MyPay';
import { PayslipDetailScreen } from '../../screens/authenticated/PayslipDetail';
import { PayslipFormScreen } from '../../screens/authenticated/PayslipForm';
import { PayslipsScreen } from '../../screens/authenticated/Payslips';
import { StockScreen } from '../../screens/authenticated/Stock';
import { StockDetailScreen } from '../../screens/authenticated/StockDetail';

export const tabScreens = { MyCommission: CommissionScreen };

export const stackScreens = {
  Commission: CommissionScreen,
  MyPay: MyPayScreen,
  PayslipDetail: PayslipDetailScreen,
  PayslipForm: PayslipFormScreen,
  Payslips: PayslipsScreen,
  Stock: StockScreen,
  StockDetail: StockDetailScreen,
};
