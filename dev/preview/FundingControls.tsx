import { ControlSection } from './ControlSection';
import { devServer } from './devServer';
import { getCurrentAccount } from './phoneFrame';
import { useControlAction } from './useControlAction';

const RETURN_CODES = ['R01', 'R02', 'R08'];

async function returnPayment(returnCode: string) {
  const { email } = getCurrentAccount();
  const { data } = await devServer.post('/payment-returns', { email, returnCode });
  return `Returned a payment of ${data.merchantName}.`;
}

export function FundingControls() {
  const { message, runAction } = useControlAction();
  return (
    <ControlSection title="A payment is returned">
      {RETURN_CODES.map((returnCode) => (
        <button key={returnCode} onClick={() => runAction(() => returnPayment(returnCode))}>
          {`Return with ${returnCode}`}
        </button>
      ))}
      <output>{message}</output>
    </ControlSection>
  );
}
