import { ProfileForm } from '@/components/account/profile-form';
import { useUser } from '@/hooks/runtime';

export function ProfileScreen() {
  const user = useUser();
  return user && <ProfileForm user={user} />;
}
