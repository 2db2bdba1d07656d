import { Queries } from '@/queries/queries';
import SignInScreen from '@/screens/sign-in';

const SignInRoute = () => (
    <Queries>
        <SignInScreen />
    </Queries>
);

export default SignInRoute;
