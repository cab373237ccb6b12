import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { runMutation, showSuccess } from '../../components/feedback';
import { ContainerSizeField } from '../../components/form/ContainerSizeField';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField, SwitchField } from '../../components/form/choiceFields';
import { NumberField, TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useBlockMap, useRemoveBlock, useSaveBlock } from '../../hooks/yards';
import { parseDecimal } from '../../lib/money';

const TIER_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

/** @param {{ block?: import('../../api/generated/client').Block }} props */
function BlockForm({ yardId, block, size = 40, navigation }) {
  const { t } = useTranslation();
  const saveBlock = useSaveBlock(yardId, block?.id);
  const form = useApiForm({
    defaultValues: {
      name: block?.name ?? '',
      rowCount: String(block?.rowCount ?? ''),
      bayCount: String(block?.bayCount ?? ''),
      maxTier: block?.maxTier ?? 4,
      containerSize: block?.containerSize ?? Number(size),
      shippingLine: block?.shippingLine ?? '',
      hasReeferPlugs: block?.hasReeferPlugs ?? false,
    },
    onSubmit: (values) =>
      saveBlock.mutateAsync({
        ...values,
        rowCount: parseDecimal(values.rowCount),
        bayCount: parseDecimal(values.bayCount),
        shippingLine: omitBlank(values.shippingLine),
      }),
    onSuccess({ name }) {
      showSuccess(t('fleet.saved', { name: t('block.named', { name }) }));
      navigation.goBack();
    },
  });
  const bindField = (name) => ({ form, name, label: t(`block.${name}`) });
  return (
    <FormBody form={form} submitLabel={t('block.save')}>
      <TextField {...bindField('name')} autoCapitalize="characters" maxLength={20} />
      <Row align="flex-start">
        <NumberField {...bindField('rowCount')} hint={t('block.rowHint')} inputMode="numeric" isFlexible />
        <NumberField {...bindField('bayCount')} hint={t('block.bayHint')} inputMode="numeric" isFlexible />
      </Row>
      <ChoiceField {...bindField('maxTier')} options={TIER_OPTIONS} />
      <ContainerSizeField form={form} name="containerSize" />
      <TextField
        form={form}
        name="shippingLine"
        label={t('container.shippingLine')}
        hint={t('block.lineHint')}
        isOptional
      />
      <SwitchField {...bindField('hasReeferPlugs')} />
    </FormBody>
  );
}

/** Edits `blockId`, or adds a block, by default for containers of `size`. */
export function BlockScreen({ navigation, route }) {
  const { t } = useTranslation();
  const blockId = route.params?.blockId;
  const map = useBlockMap(blockId);
  const removeBlock = useRemoveBlock(blockId);
  const title = map.data
    ? t('block.named', { name: map.data.block.name })
    : t(blockId ? 'block.edit' : 'block.add');
  async function confirmRemoval() {
    const question = {
      title: t('fleet.removeTitle', { name: title }),
      message: t('block.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await runMutation(removeBlock, { question })) navigation.goBack();
  }
  const removeButton = (
    <IconButton icon="trash-outline" isPlain label={t('common.remove')} onPress={confirmRemoval} />
  );
  return (
    <Screen title={title} actions={map.data && removeButton}>
      {blockId ? (
        <QueryView query={map} isFreshRequired>
          {({ block }) => <BlockForm block={block} navigation={navigation} />}
        </QueryView>
      ) : (
        <WithYard isFreshRequired>
          {(yard) => <BlockForm yardId={yard.id} size={route.params?.size} navigation={navigation} />}
        </WithYard>
      )}
    </Screen>
  );
}
