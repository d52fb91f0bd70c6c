import type { CompanyRef } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { CompanyIdentity } from './CompanyIdentity';

interface CompanyHeadingProps {
  company: CompanyRef;
  title: string;
  linked?: boolean;
}

/** The top of a detail page: logo, title and the link to the company. */
export function CompanyHeading({ company, title, linked = true }: CompanyHeadingProps): ReactNode {
  const { t } = useText();
  return (
    <CompanyIdentity company={company} title={title}>
      <Touchable
        aria-label={t('company.open', { name: company.name })}
        disabled={!linked}
        onPress={() => go.to('Company', { id: company.id })}
        style={styles.link}
      >
        <Text variant="lead" weight="medium" tone="accent">
          {company.name}
        </Text>
        {linked && <Icon name="chevron-forward" size={16} color="accent" />}
      </Touchable>
    </CompanyIdentity>
  );
}

const styles = StyleSheet.create({
  // A target of 44 that takes only its text's room.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    paddingVertical: 10,
    marginVertical: -10,
  },
});
