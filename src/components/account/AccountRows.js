import { useNavigation } from '@react-navigation/native';
import { LEGAL_PAGES } from '../../constants/legalPages';
import { space } from '../../constants/tokens';
import { describeEntitlement } from '../../utils/describeEntitlement';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const RowGroup = ({ label, children }) => (
  <Section label={label} style={{ marginTop: space.sm }}>
    <Group>{children}</Group>
  </Section>
);

/** Without an `account`, only the legal pages are listed. */
export function AccountRows({ account }) {
  const navigation = useNavigation();
  const open = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <>
      {account && (
        <RowGroup label="Purchases">
          <Row icon="sparkle" {...describeEntitlement(account)} onPress={open('Store')} />
          <Row
            icon="credit"
            title="Credit ledger"
            detail="Every credit added, spent and refunded"
            onPress={open('Ledger')}
          />
        </RowGroup>
      )}
      {account?.email === null && (
        <RowGroup label="Sign-in">
          <Row
            icon="mail"
            title="Link e-mail"
            detail="Keep your credits and History on a new phone, or get them back"
            onPress={open('LinkEmail', { purpose: 'link' })}
          />
        </RowGroup>
      )}
      {account?.email && (
        <RowGroup label="Sign-in">
          <Row icon="mail" tone="success" title="E-mail linked" detail={account.email} />
          <Row icon="person" title="Use another account" onPress={open('LinkEmail', { purpose: 'signIn' })} />
        </RowGroup>
      )}
      <RowGroup label="Legal">
        {Object.entries(LEGAL_PAGES).map(([page, { icon, title }]) => (
          <Row key={page} icon={icon} title={title} onPress={open('Legal', { page })} />
        ))}
      </RowGroup>
    </>
  );
}
