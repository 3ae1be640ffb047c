/** What the Community tab gives each of its sections. */
export interface SectionProps {
  /** Opens my personal link and QR code. */
  onShowLink(): void;
}
