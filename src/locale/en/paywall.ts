export const paywall = {
    title: 'Scout every opponent',
    lead: {
        new: 'Try everything free for {{days}} days.',
        allowed: 'Choose the plan that fits your camp.',
        ended: 'Your access has ended. Your reports and notes stay yours; a new analysis needs a plan.',
        grace: 'Your payment needs attention. Update it in your app store to start new analyses. Your reports stay open.',
    },
    features: {
        unlimited: 'Unlimited analyses, in all seven disciplines',
        moments: 'Every finding linked to its moment',
        team: 'Notes, team links and PDF export',
    },
    trial: {
        label: '{{days}}-day trial',
        price: 'Free',
        detail: 'No payment. It ends by itself.',
        action: 'Start free trial',
        started: 'Your trial has started',
    },
    plans: 'Plans',
    period: {
        weekly: 'Billed every week',
        monthly: 'Billed every month',
        quarterly: 'Billed every three months',
        annual: 'Billed every year',
    },
    subscribe: 'Subscribe',
    subscribed: 'Your plan is active',
    loading: 'Asking the store for prices',
    storeFailed: 'The plans could not be loaded',
    retry: 'Try again',
    unchanged: 'Your access has not changed',
    unavailable: 'Purchases are unavailable in this version.',
    renewal:
        'All plans have the same features. A plan renews at the price shown, through your app store account, until you cancel. Cancel any time and keep access to the end of the paid period.',
} as const;
