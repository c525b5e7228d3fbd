/** Where the hosted payment page sends the customer when it finishes, whatever the outcome. */
export const PAYMENT_RETURN_URL = "lanternlane://payment-return";
