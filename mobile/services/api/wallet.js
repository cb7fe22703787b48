export function fetchWallet(client, { cursor, signal }) {
  return client.get('/wallet', { params: { cursor }, signal });
}

export function createDeposit(client, { amountBani, wallet }) {
  return client.post('/wallet/deposit', { amountBani, wallet });
}

export function fetchDeposit(client, depositId, { signal }) {
  return client.get(`/wallet/deposits/${depositId}`, { signal });
}

export function createWithdrawal(client, { amountBani, iban, holderName }) {
  return client.post('/wallet/withdrawals', { amountBani, iban, holderName });
}
