import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import { Button } from '../../atoms/Button/Button';
import { Column } from '../../atoms/Column/Column';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { FormError } from '../../forms/FormError';
import { ReasonField } from '../../forms/ReasonField';
import { TONE_ICONS } from '../Notice/Notice';
import { Overlay } from '../Overlay/Overlay';
import { OverlayScrollView } from '../Overlay/OverlayScrollView';
import { useStyles } from './styles';

function OpenDialog({
  title,
  message,
  tone = 'danger',
  icon = TONE_ICONS[tone],
  confirmLabel,
  cancelLabel,
  reasonLabel,
  reasonSuggestions,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useForm({ defaultValues: reasonLabel ? { reason: '' } : {} });
  const { isSubmitting } = useFormState({ control: form.control });

  const submit = useSubmit(form, async ({ reason }) => {
    await onConfirm(reason?.trim());
    onClose();
  });

  function handleCancel() {
    if (!isSubmitting) {
      onClose();
    }
  }

  return (
    <Overlay position="center" onClose={handleCancel}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <OverlayScrollView contentStyle={styles.content}>
          <Column gap="sm" align="center">
            <IconTile round icon={icon} tone={tone} size={60} />
            <Text role="heading" variant="title" style={styles.text}>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" style={styles.text}>
                {message}
              </Text>
            )}
          </Column>
          {children}
          {reasonLabel && (
            <ReasonField
              form={form}
              name="reason"
              label={reasonLabel}
              suggestions={reasonSuggestions}
              onSubmit={submit}
            />
          )}
          <FormError control={form.control} />
        </OverlayScrollView>
        <Row align="stretch" style={styles.buttons}>
          <Button
            flex
            variant="soft"
            label={cancelLabel ?? t('cancel')}
            disabled={isSubmitting}
            onPress={handleCancel}
          />
          <Button
            flex
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={isSubmitting}
            onPress={submit}
          />
        </Row>
      </View>
    </Overlay>
  );
}

/**
 * Awaits `onConfirm(reason)` and then calls `onClose`. After a rejection the dialog stays open and
 * shows the error. `reasonLabel` adds a required text field, with `reasonSuggestions` as chips.
 */
export function ConfirmDialog({ visible = true, ...dialogProps }) {
  return visible ? <OpenDialog {...dialogProps} /> : null;
}
