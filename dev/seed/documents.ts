import type { Context } from '@tanawub/server/context';
import { publishDocument } from '@tanawub/server/services/documents';
import { storeMedia } from '@tanawub/server/services/media/store';
import { booklet, type PdfPage } from './pdf';
import type { People } from './people';

const MEDICINES = {
  Antalgiques: 'Paracétamol Morphine Tramadol Néfopam Codéine Oxycodone Fentanyl Nalbuphine',
  'Anti-inflammatoires': 'Ibuprofène Kétoprofène Diclofénac Naproxène Colchicine Indométacine',
  Antiarythmiques: 'Amiodarone Adénosine Flécaïnide Digoxine Sotalol Vérapamil Diltiazem',
  Antibiotiques:
    'Amoxicilline Ceftriaxone Céfotaxime Gentamicine Amikacine Vancomycine Métronidazole Ciprofloxacine Azithromycine Doxycycline',
  Anticoagulants:
    'Héparine Énoxaparine Fondaparinux Warfarine Acénocoumarol Apixaban Rivaroxaban Dabigatran',
  Antidiabétiques: 'Insuline Metformine Gliclazide Glimépiride Sitagliptine Dapagliflozine',
  Antiépileptiques: 'Lévétiracétam Valproate Phénytoïne Phénobarbital Clonazépam Lamotrigine',
  Antihypertenseurs:
    'Ramipril Périndopril Captopril Losartan Valsartan Amlodipine Nicardipine Urapidil',
  Bêtabloquants: 'Bisoprolol Aténolol Métoprolol Propranolol Carvédilol Labétalol Esmolol',
  Corticoïdes:
    'Prednisone Prednisolone Méthylprednisolone Hydrocortisone Dexaméthasone Bétaméthasone',
  Digestif: 'Oméprazole Pantoprazole Métoclopramide Ondansétron Lactulose Lopéramide',
  Diurétiques: 'Furosémide Bumétanide Spironolactone Éplérénone Hydrochlorothiazide Indapamide',
  Respiratoire: 'Salbutamol Terbutaline Ipratropium Budésonide Tiotropium Formotérol',
  Sédation: 'Midazolam Propofol Kétamine Étomidate Diazépam Dexmédétomidine',
  'Soutien circulatoire':
    'Adrénaline Noradrénaline Dobutamine Dopamine Éphédrine Isoprénaline Atropine',
  Antidotes: 'Naloxone Flumazénil Acétylcystéine Protamine Glucagon Hydroxocobalamine',
};

export const medicinesList = () =>
  booklet(
    'Liste des médicaments',
    Object.entries(MEDICINES).map(([heading, names], cupboard) => ({
      heading,
      rows: names
        .split(' ')
        .map((name, place) => [name, `Armoire ${cupboard + 1}, tiroir ${(place % 4) + 1}`]),
    })),
  );

const LEAFLETS: (PdfPage & { folder: string })[] = [
  {
    folder: 'Protocoles',
    heading: 'Relève de garde',
    rows: [
      ['Patients instables', 'En premier, au lit'],
      ['Examens attendus', 'Noter l’heure'],
      ['Lits disponibles', 'Confirmer au cadre'],
    ],
  },
  {
    folder: 'Protocoles',
    heading: 'Transfert d’un patient',
    rows: [
      ['Accord du senior', 'Avant tout appel'],
      ['Dossier', 'Copie et imagerie'],
      ['Famille', 'Prévenir au départ'],
    ],
  },
  {
    folder: 'Vie du service',
    heading: 'Livret d’accueil',
    rows: [
      ['Staff', 'Chaque matin à 8:30'],
      ['Chambre de garde', 'Troisième étage'],
      ['Bip', 'Au secrétariat'],
    ],
  },
  {
    folder: 'Vie du service',
    heading: 'Numéros utiles',
    rows: [
      ['Laboratoire', 'Poste 4120'],
      ['Radiologie', 'Poste 4230'],
      ['Pharmacie', 'Poste 4310'],
    ],
  },
];

export async function seedDocuments(context: Context, { teams, officer }: People): Promise<void> {
  async function publish(folder: string, title: string, file: Buffer) {
    const { key: fileKey } = await storeMedia(context, officer, { purpose: 'document' }, file);
    await publishDocument(context, {
      folder,
      title,
      fileKey,
      groupIds: teams.map(({ groupId }) => groupId),
    });
  }

  await publish('Médicaments', 'Liste des médicaments', await medicinesList());
  for (const leaflet of LEAFLETS)
    await publish(leaflet.folder, leaflet.heading, await booklet(leaflet.folder, [leaflet]));
}
