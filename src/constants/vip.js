export const VIP_PRODUCT_ID = 'amberfret.vip';
