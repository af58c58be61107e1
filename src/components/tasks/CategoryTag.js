import { Tag } from "@/components/ui/Tag";
import { useAppStore } from "@/hooks/useApp";

/** Renders nothing for a null categoryId. */
export function CategoryTag({ categoryId, style }) {
  const category = useAppStore("categories", (state) => state.categories.find(({ id }) => id === categoryId));

  return category ? <Tag label={category.name} hexColor={category.color} style={style} /> : null;
}
