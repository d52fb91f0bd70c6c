import type { CompanyRef } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { go } from '@/navigation/go';

interface CompanyCardProps {
  company: CompanyRef;
  title: string;
  /** All that the card shows, for screen readers. */
  label: string;
  onPress: () => void;
  highlighted?: boolean;
  /** Below the company's name. */
  children?: ReactNode;
}

/** A card about something of a company's. The card opens that thing; logo and name open the company. */
export function CompanyCard({ company, title, label, onPress, highlighted, children }: CompanyCardProps): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const openCompany = (): void => go.to('Company', { id: company.id });
  return (
    <Card
      style={[
        styles.card,
        highlighted && { borderColor: colors.mark, outlineWidth: 1, outlineColor: colors.mark, outlineStyle: 'solid' },
      ]}
    >
      <Touchable aria-label={label} onPress={onPress} style={styles.body}>
        <Row top gap={12}>
          <View style={styles.logoRoom} />
          <Column gap={4} grow>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text
              tone="accent"
              weight="medium"
              numberOfLines={1}
              style={styles.name}
              onPress={(event) => {
                event?.stopPropagation();
                openCompany();
              }}
            >
              {company.name}
            </Text>
            {children}
          </Column>
        </Row>
      </Touchable>
      <Touchable aria-label={t('company.open', { name: company.name })} onPress={openCompany} style={styles.logo}>
        <LogoTile name={company.name} logoPath={company.logoPath} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: { flexGrow: 1, padding: sizes.gutter, borderRadius: sizes.radius },
  logoRoom: { width: 56, height: 56 },
  logo: { position: 'absolute', top: sizes.gutter, left: sizes.gutter },
  name: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -2 },
});
