import { useState } from "react";
import { StyleSheet } from "react-native";
import { CategoryEditorSheet } from "@/components/categories/CategoryEditorSheet";
import { CategoryRow } from "@/components/categories/CategoryRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyView } from "@/components/ui/EmptyView";
import { Fab } from "@/components/ui/Fab";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackHeader } from "@/components/ui/StackHeader";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getDefaultColor, listCategoriesWithTaskCount } from "@/services/categories.service";
import { FAB_CLEARANCE } from "@/theme/metrics";

const TOPICS = ["categories", "tasks"];

export default function CategoriesScreen() {
  const { t } = useLocale();
  const query = useServiceQuery(listCategoriesWithTaskCount, {}, TOPICS);
  const [editedCategory, setEditedCategory] = useState(null);

  function handleAdd() {
    setEditedCategory({ id: null, name: "", color: getDefaultColor(query.data) });
  }

  return (
    <Screen fab={query.data?.length > 0 && <Fab label={t("categories.add")} onPress={handleAdd} />}>
      <StackHeader title={t("categories.title")} />
      <QueryView query={query}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyView icon="pricetags" title={t("categories.empty.title")} message={t("categories.empty.message")}>
              <Button icon="add" label={t("categories.add")} onPress={handleAdd} />
            </EmptyView>
          ) : (
            <ScrollBody contentContainerStyle={styles.list}>
              <RowGroup>
                {categories.map((category) => (
                  <CategoryRow key={category.id} category={category} onPress={() => setEditedCategory(category)} />
                ))}
              </RowGroup>
            </ScrollBody>
          )
        }
      </QueryView>
      {editedCategory && <CategoryEditorSheet category={editedCategory} onClose={() => setEditedCategory(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: FAB_CLEARANCE } });
