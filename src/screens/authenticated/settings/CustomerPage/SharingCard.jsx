import { Card, ListRow, QrCode, Text, useToast } from '../../../../components';
import { buildDisplayUrl, buildShopUrl } from '../../../../domain/queue/pageLinks';
import { useBusiness } from '../../../../hooks/business';
import { useAdapters } from '../../../../hooks/runtime';
import { useTranslation } from '../../../../i18n/useTranslation';
import { buildPosterPage } from '../../../../printing/posterPage';

export function SharingCard({ branch }) {
  const { t, i18n } = useTranslation('pages');
  const toast = useToast();
  const { apiUrl, crashReporter, pdf, sharing } = useAdapters();
  const businessName = useBusiness().name;
  const url = buildShopUrl(apiUrl, branch);
  const displayUrl = buildDisplayUrl(apiUrl, branch, i18n.language);

  async function sharePoster() {
    const headline = t(branch.allowsOnlineBooking ? 'posterWithBooking' : 'poster');
    const uri = await pdf.createFile(buildPosterPage({ businessName, branch, headline, url }));
    await sharing.shareFile({ uri, mimeType: 'application/pdf', title: t('sharing.poster') });
  }

  function reportFailure(error) {
    crashReporter.captureError(error);
    toast.showError(t('receipt:actions.shareFailed'));
  }

  const actions = [
    { name: 'link', icon: 'share-outline', runAction: () => sharing.shareText(url) },
    { name: 'poster', icon: 'qr-code-outline', runAction: sharePoster },
    { name: 'display', icon: 'tv-outline', runAction: () => sharing.shareText(displayUrl) },
    { name: 'open', icon: 'open-outline', runAction: () => sharing.openUrl(url) },
  ];

  return (
    <>
      <Card rows>
        {actions.map(({ name, icon, runAction }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sharing.${name}`)}
            subtitle={t(`sharing.${name}Hint`)}
            onPress={() => runAction().catch(reportFailure)}
          />
        ))}
      </Card>
      <Card>
        <QrCode text={url} />
        <Text selectable variant="meta" align="center">
          {url}
        </Text>
      </Card>
    </>
  );
}
