import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { Hint } from '../ui/notice';
import { Row } from '../ui/row';
import { Section } from '../ui/section';

const columns = [
  { key: 'fullName', icon: 'person-outline' },
  { key: 'number', icon: 'id-card-outline' },
  { key: 'status', icon: 'medkit-outline' },
  { key: 'group', icon: 'people-outline' },
] as const;

export function ColumnGuide() {
  const { t } = useTranslation();
  return (
    <Section title={t('registerImport.columns')} aside={t('registerImport.onePerRow')}>
      <RowCard>
        {columns.map(({ key, icon }) => (
          <Row
            key={key}
            title={t(`members.${key}`)}
            detail={t(`registerImport.${key}Column`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowCard>
      <Hint text={t('registerImport.repeatHint')} className="pt-3" />
    </Section>
  );
}
