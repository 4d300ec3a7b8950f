import { supabase } from '../supabase.js';

const orders = () => supabase.from('dev_store_orders');

export const fakeStore = {
  async lookUp(id) {
    const { data: order } = await orders().select().eq('id', id).maybeSingle().throwOnError();
    if (!order?.paid_at) return null;
    return {
      reference: id,
      buyerId: order.buyer_id,
      payments: Array.from({ length: order.cycles }, (_, cycle) => ({
        id: `${id}.${cycle}`,
        productId: order.product_id,
        periodEnd: cycle === order.cycles - 1 ? order.period_end : null,
        isRefunded: order.refunded,
      })),
      isPending: new Date(order.paid_at) > new Date(),
      isSandbox: order.sandbox,
      finish: async () => orders().update({ finished: true }).eq('id', id).throwOnError(),
    };
  },
};
