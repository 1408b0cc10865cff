import { useIsOnline } from '../../services';
import { Button } from './Button';

/** A Button for an action that calls the server. It is disabled while the device is offline. */
export function OnlineButton({ disabled = false, ...buttonProps }) {
  const isOnline = useIsOnline();
  return <Button disabled={disabled || !isOnline} {...buttonProps} />;
}
