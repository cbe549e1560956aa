import { useTranslation } from 'react-i18next';

import { Button, Footnote, ListGroup, ListItem, Section, useSnackbar } from '../../../components';
import { getHost } from '../../../http';
import { useSettings } from '../../../state/hooks';
import { useRevokeImageOriginMutation } from '../../../state/usageApi';

/** The hosts from which the user has allowed generated images to be downloaded. */
export function ImageHostSection() {
  const { t } = useTranslation('usage', { keyPrefix: 'network.imageHosts' });
  const { showError } = useSnackbar();
  const { approvedImageOrigins } = useSettings();
  const [revokeImageOrigin, { isLoading }] = useRevokeImageOriginMutation();
  if (approvedImageOrigins.length === 0) return null;

  return (
    <Section title={t('title')}>
      <ListGroup>
        {approvedImageOrigins.map(origin => (
          <ListItem
            key={origin}
            mono
            title={getHost(origin)}
            numberOfLines={0}
            control={
              <Button
                label={t('revoke')}
                accessibilityLabel={t('revokeHost', { host: getHost(origin) })}
                variant="text"
                tone="error"
                compact
                disabled={isLoading}
                onPress={() => revokeImageOrigin(origin).unwrap().catch(showError)}
              />
            }
          />
        ))}
      </ListGroup>
      <Footnote>{t('note')}</Footnote>
    </Section>
  );
}
