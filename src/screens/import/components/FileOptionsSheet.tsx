import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColumnRole, ImportPreview } from '../../../api/generated';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ImportFile } from '../../../hooks/queries/imports';
import { imports } from '../../../i18n/en/imports';
import { spacing } from '../../../styles/tokens';
import { setDraftFileOptions } from '../importDraft';

const ROLES = Object.keys(imports.roles) as ColumnRole[];
const DATE_ORDERS = ['day_first', 'month_first'] as const;

type Props = {
  file: ImportFile;
  preview: ImportPreview;
  isOpen: boolean;
  onClose(): void;
};

/** Corrects what each column of a spreadsheet holds, and the order of its dates. */
export function FileOptionsSheet({ file, preview, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [roles, setRoles] = useState(preview.columns.map(({ role }) => role));
  const [dateOrder, setDateOrder] = useState(file.options.dateOrder);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const countRole = (role: ColumnRole) =>
    roles.filter(other => other === role).length;
  const isValid =
    countRole('latitude') <= 1 &&
    countRole('latitude') === countRole('longitude');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={file.name}
      message={t('imports.fileSheetMessage')}
    >
      {preview.columns.map((column, index) => {
        const name =
          column.name || t('imports.columnNumber', { number: index + 1 });
        return (
          <View key={index}>
            <ListRow
              title={name}
              subtitle={column.sample}
              trailing={
                <Chip
                  label={t(`imports.roles.${roles[index]!}`)}
                  icon={openIndex === index ? 'chevron-up' : 'chevron-down'}
                  aria-expanded={openIndex === index}
                  onPress={() =>
                    setOpenIndex(openIndex === index ? null : index)
                  }
                />
              }
            />
            {openIndex === index && (
              <View
                role="radiogroup"
                aria-label={t('imports.columnRole', { name })}
                style={styles.chips}
              >
                {ROLES.map(role => (
                  <Chip
                    key={role}
                    role="radio"
                    label={t(`imports.roles.${role}`)}
                    isSelected={role === roles[index]}
                    onPress={() => {
                      setRoles(
                        roles.map((old, i) => (i === index ? role : old)),
                      );
                      setOpenIndex(null);
                    }}
                  />
                ))}
              </View>
            )}
          </View>
        );
      })}
      {(roles.length === 0 || roles.includes('date')) && (
        <View
          role="radiogroup"
          aria-label={t('imports.dateOrder')}
          style={styles.chips}
        >
          {DATE_ORDERS.map(order => (
            <Chip
              key={order}
              role="radio"
              label={t(`imports.dateOrders.${order}`)}
              isSelected={order === dateOrder}
              onPress={() => setDateOrder(order)}
            />
          ))}
        </View>
      )}
      {!isValid && (
        <Banner icon="alert-circle" title={t('imports.needsBothCoordinates')} />
      )}
      <Button
        label={t('imports.apply')}
        disabled={!isValid}
        requiresNetwork
        onPress={() => {
          onClose();
          setDraftFileOptions(file.id, { columnRoles: roles, dateOrder });
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
