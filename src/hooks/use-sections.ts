import { PARENT_SECTIONS, SECTIONS } from '@/constants/sections';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';

/** The sections that the user may open, ready for the tab bar, the side rail and Home. */
export function useSections() {
  const { isStudioOwner } = useStudio();
  const go = useGo();
  const [first = ''] = useStudioRoute();

  return SECTIONS.filter((section) => isStudioOwner || !section.ownersOnly).map((section) => {
    const isActive = section.route === (PARENT_SECTIONS[first] ?? first);
    return {
      ...section,
      isActive,
      icon: isActive ? section.activeIcon : section.icon,
      tone: isActive ? ('lavender' as const) : ('soft' as const),
      open: () => go.toSection(section.route),
    };
  });
}
