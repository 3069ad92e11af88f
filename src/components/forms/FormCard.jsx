import { Card } from '../atoms/Card/Card';
import { Column } from '../atoms/Column/Column';
import { SectionCard } from '../molecules/SectionCard/SectionCard';

export function FormCard({ children, ...cardProps }) {
  const Container = cardProps.title ? SectionCard : Card;

  return (
    <Container {...cardProps}>
      <Column gap="lg">{children}</Column>
    </Container>
  );
}
