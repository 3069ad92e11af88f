import { DiscardGuard } from '../../components';
import { AppScreen } from '../layout/AppScreen';
import { SaveFooter } from './SaveFooter';

/**
 * The AppScreen of a form that is saved on the server, or with `worksOffline` in the outbox. The
 * reason why saving is disabled or failed sits in the footer, visible at any scroll position.
 */
export function FormScreen({
  control,
  onSubmit,
  submitLabel,
  submitVariant,
  allowDiscard,
  worksOffline,
  children,
  ...screenProps
}) {
  return (
    <AppScreen
      {...screenProps}
      footer={
        <SaveFooter
          control={control}
          submitLabel={submitLabel}
          variant={submitVariant}
          worksOffline={worksOffline}
          onSubmit={onSubmit}
        />
      }
    >
      <DiscardGuard control={control} disabled={allowDiscard} />
      {children}
    </AppScreen>
  );
}
