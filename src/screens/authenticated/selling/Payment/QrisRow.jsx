import { useState } from 'react';

import { ListRow, Notice } from '../../../../components';
import { getQrisPictureId } from '../../../../domain/pictures';
import { useActiveBranch } from '../../../../hooks/branches';
import { useBusiness } from '../../../../hooks/business';
import { usePictureUri } from '../../../../hooks/pictures';
import { useTranslation } from '../../../../i18n/useTranslation';
import { QrisDisplay } from './QrisDisplay';

/** Offers only the current picture: an earlier one, or another branch's, may pay another account. */
export function QrisRow({ payment }) {
  const { t } = useTranslation('pictures');
  const business = useBusiness();
  const pictureId = getQrisPictureId(business, useActiveBranch());
  const pictureUri = usePictureUri(pictureId);
  const [isShown, setIsShown] = useState(false);

  if (!pictureId) return null;
  if (!pictureUri) {
    return (
      <Notice
        tone="warning"
        icon="cloud-download-outline"
        title={t('qris.pendingTitle')}
        message={t('qris.pendingMessage')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="scan-outline"
        title={t('qris.show')}
        subtitle={t('qris.showHint')}
        disabled={payment.error !== null}
        onPress={() => setIsShown(true)}
      />
      {isShown && (
        <QrisDisplay
          pictureUri={pictureUri}
          shopName={business.name}
          amount={payment.nonCashAmount}
          onClose={() => setIsShown(false)}
        />
      )}
    </>
  );
}
