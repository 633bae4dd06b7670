import { hash } from '@node-rs/argon2';
import type { Context } from '@tanawub/server/context';
import { getFirstOrThrow } from '@tanawub/server/db/rows';
import { users } from '@tanawub/server/db/schema/accounts';
import { groups, members } from '@tanawub/server/db/schema/members';
import { selectUsers } from '@tanawub/server/services/accounts/users';
import { addDerivedColumns } from '@tanawub/server/services/members/search';
import { isActiveMember, isOfficer, type ActiveMember } from '@tanawub/shared/accounts';
import { plainWords } from '@tanawub/shared/spelling';
import { DAY } from '@tanawub/shared/time';
import logins from '../logins.json' with { type: 'json' };

// Everyone here is invented.
const REGISTER = [
  {
    group: { service: 'Cardiologie', name: 'Groupe A', hospital: 'CHU El Amel' },
    withAccount:
      'Yasmine Belkacem, Karim Haddad, Samira Alami, Salma Idrissi, Mehdi Trabelsi, Lina Bouzid, Nour Cherif, Anis Mansouri, Imane Zerrouki, Walid Gharbi, Rania Kettani, Sofiane Meziane, Hiba Jebali, Omar Tazi, Meriem Saadi, Adam Berrada, Khadija Ouali, Ilyes Hamdi, Sara Lahlou, Hamza Boukhari, Dounia Sebti, Rayan Khelifi, Asma Dridi, Zakaria Naciri, Leïla Amrani, Bilal Toumi, Chaïma Ferhat, Nabil Skalli, Ghita Bennis, Amine Djebbar, Wafa Mejri, Abderrahmane Benabdeljalil El Fassi',
    without:
      'Inès Rahmani, Tarek Ziani, Maha Chraïbi, Réda Belhadj, Sonia Karoui, Ismaïl Ouazzani, Nada Brahimi, Fares Ayari',
  },
  {
    group: { service: 'Cardiologie', name: 'Groupe B', hospital: 'CHU El Amel' },
    withAccount: 'Amina Benali, Youssef El Idrissi, Hélène Traoré',
    without: 'Mohamed Alaoui, Mohamed Alaoui, أحمد بن عيسى, فاطمة الزهراء',
  },
  {
    group: { service: 'Pédiatrie', name: 'Groupe A', hospital: 'Hôpital des Oliviers' },
    withAccount: 'Soukaïna Filali, Mourad Aït Ali, Aya Guessous, Samy Larbi',
    without: 'Malak Zouari, Jalil Mernissi, Houda Slimani, Yanis Kaci',
  },
];

// Maha signs up as a resident, and the register has her as an assistant.
const APPLICANTS = ['Ines Rahmani', 'Maha Chraïbi', 'Othmane Sefrioui'];

const getEmail = (fullName: string) => `${plainWords(fullName).join('.')}@tanawub.test`;

export async function seedPeople({ db, clock }: Context) {
  const account = {
    emailConfirmed: true,
    passwordHash: await hash(getFirstOrThrow(logins).password),
    createdAt: new Date(clock().getTime() - 2 * DAY).toISOString(),
  };
  const teams = [];
  let serial = 4817;

  for (const { group, withAccount, without } of REGISTER) {
    const { id: groupId } = getFirstOrThrow(await db.insert(groups).values(group).returning());
    const names = `${withAccount}, ${without}`.split(', ');
    const records = await db
      .insert(members)
      .values(
        names.map((fullName, index) =>
          addDerivedColumns({
            fullName,
            groupId,
            memberStatus: index % 5 === 4 ? ('assistant' as const) : ('resident' as const),
            memberNumber: `${26 - (index % 4)}-0${serial++}`,
          }),
        ),
      )
      .returning();
    await db.insert(users).values(
      records.slice(0, withAccount.split(', ').length).map(({ id: memberId, fullName }) => {
        const email = getEmail(fullName);
        const officer = logins.some((login) => login.email === email && login.role === 'officer');
        return {
          ...account,
          email,
          memberId,
          status: 'active',
          role: officer ? 'officer' : 'member',
        } as const;
      }),
    );
    teams.push({ ...group, groupId, memberIds: records.map(({ id }) => id) });
  }

  // A group with nobody in it yet, to try a first import on.
  await db
    .insert(groups)
    .values({ service: 'Réanimation', name: 'Groupe A', hospital: 'Hôpital des Oliviers' });
  const { groupId, hospital, service } = getFirstOrThrow(teams);
  await db.insert(users).values(
    APPLICANTS.map((fullName) => ({
      ...account,
      email: getEmail(fullName),
      fullName,
      groupId,
      hospital,
      service,
    })),
  );

  const everyone = (await selectUsers(db)).map(({ user }) => user);
  const accounts = everyone.filter(isActiveMember);
  const named = (firstName: string): ActiveMember =>
    getFirstOrThrow(accounts.filter(({ fullName }) => fullName.startsWith(`${firstName} `)));
  return { teams, named, officer: getFirstOrThrow(everyone.filter(isOfficer)) };
}

export type People = Awaited<ReturnType<typeof seedPeople>>;
