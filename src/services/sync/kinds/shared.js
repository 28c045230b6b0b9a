/** When she tapped. It is stored with the item, so every retry sends the same body. */
export const tapOf = ({ createdAt }) => new Date(createdAt).toISOString();
