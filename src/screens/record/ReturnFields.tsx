import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { GiftFields } from '../../components/GiftFields';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { returnStatusOf } from '../../gifts/schemas';
import { useStrings } from '../../hooks/store';
import type { RecordFormState } from './useRecordForm';

export function ReturnFields({ form, problems, change }: RecordFormState): ReactElement {
  const { fields, statuses, record } = useStrings();
  const status = returnStatusOf(form);
  return (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-2 pt-1`}>
        <Txt role="heading" size="heading" bold color="navy">
          {fields.returnStatus}
        </Txt>
        <Badge tone={status === 'returned' ? 'done' : 'accent'} label={statuses[status]} />
      </View>
      <GiftFields
        labels={{ item: fields.returnItem, amount: fields.returnAmount }}
        initial={{ item: form.returnItem, amount: form.returnAmount }}
        problems={{ item: problems.returnItem, amount: problems.returnAmount }}
        onChange={(field, text) =>
          change(field === 'item' ? { returnItem: text } : { returnAmount: text })
        }
      />
      <DateField
        label={fields.returnDate}
        value={form.returnDate}
        placeholder={record.notReturned}
        onChange={returnDate => change({ returnDate })}
      >
        {form.returnDate !== null && (
          <IconButton
            icon="close"
            label={record.clearReturnDate}
            onPress={() => change({ returnDate: null })}
          />
        )}
      </DateField>
    </>
  );
}
