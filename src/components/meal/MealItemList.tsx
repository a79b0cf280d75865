import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DetailsOf } from '../../domain/entries/entry';
import {
  BLANK_ITEM,
  isBlankItem,
  type MealFormValues,
  type MealItemInput,
} from '../../domain/forms/mealForm';
import { suggestItems } from '../../domain/meals/mealSuggestions';
import { joinSummaryParts } from '../../domain/text/labels';
import { SPACING } from '../../theme';
import type { FieldProps } from '../forms/FormField';
import { AppText, Icon, IconButton, ListGroup, ListRow, Touchable } from '../ui';
import { MealItemEditor } from './MealItemEditor';

interface MealItemListProps extends FieldProps<MealItemInput[]> {
  recentMeals: DetailsOf<'meal'>[];
}

/** A meal's items. The one being edited, and any with an error, shows its fields. */
export function MealItemList({
  value: items,
  onChange,
  recentMeals,
}: MealItemListProps): ReactNode {
  const itemErrors = useFormState<MealFormValues>().errors.details?.items;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const replaceItem = (index: number, newItem: MealItemInput): MealItemInput[] =>
    items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
  const finishEditing = (index: number, newItem: MealItemInput): void => {
    onChange(replaceItem(index, newItem).filter((item) => !isBlankItem(item)));
    setEditedIndex(null);
  };
  const addItem = (): void => {
    const filledItems = items.filter((item) => !isBlankItem(item));
    onChange([...filledItems, BLANK_ITEM]);
    setEditedIndex(filledItems.length);
  };

  const renderItem = (item: MealItemInput, index: number): ReactNode => {
    const removeItem = (): void => finishEditing(index, BLANK_ITEM);
    if (index !== editedIndex && item.name.trim() !== '' && !itemErrors?.[index]) {
      return (
        <ListRow
          key={index}
          title={item.name}
          subtitle={joinSummaryParts([item.portion, item.kcal && `${item.kcal} kcal`])}
          onPress={() => setEditedIndex(index)}
          action={
            <IconButton
              icon="close"
              label={`Remove ${item.name}`}
              color="textMuted"
              fill="none"
              onPress={removeItem}
            />
          }
          testID="meal.item"
        />
      );
    }
    const itemNames = items.map(({ name }) => name);
    return (
      <MealItemEditor
        key={index}
        item={item}
        errors={itemErrors?.[index]}
        suggestions={suggestItems(recentMeals, item.name, itemNames)}
        onChange={(newItem) => onChange(replaceItem(index, newItem))}
        onFocus={() => setEditedIndex(index)}
        onDone={(newItem) => finishEditing(index, newItem)}
        onRemove={removeItem}
      />
    );
  };

  return (
    <ListGroup>
      {items.map(renderItem)}
      <Touchable label="Add item" onPress={addItem} testID="meal.addItem" style={styles.addButton}>
        <Icon name="add" color="accent" />
        <AppText variant="bodyStrong" color="accent">
          Add item
        </AppText>
      </Touchable>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
  },
});
