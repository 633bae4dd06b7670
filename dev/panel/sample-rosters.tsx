const SAMPLES = {
  'gardes.xlsx': 'A month',
  'gardes-corrigees.xlsx': 'Its correction',
  'gardes-mois-suivant.xlsx': 'The next month',
};

export function SampleRosters({ address }: { address: string }) {
  return (
    <section aria-label="Sample rosters">
      <h2>Sample rosters</h2>
      <small>Download one, then import it as the officer into Cardiologie · Groupe A.</small>
      <ul>
        {Object.entries(SAMPLES).map(([name, title]) => (
          <li key={name}>
            <a href={`${address}/dev/sample-rosters/${name}`} download>
              {title}
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
