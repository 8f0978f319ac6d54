import {useCallback, useEffect, useState} from 'react';
import type {ProductId} from '../domain/entitlement/entitlement';
import {useAppDispatch} from '../redux/hooks';
import {loadProducts} from '../redux/thunks/billing';
import type {Product} from '../services/billing/Billing';

type ProductsState = {
  status: 'loading' | 'unavailable' | 'ready';
  products: Product[];
};

const LOADING_STATE: ProductsState = {status: 'loading', products: []};

export function useProducts() {
  const dispatch = useAppDispatch();
  const [{status, products}, setState] = useState(LOADING_STATE);

  const reloadProducts = useCallback(() => {
    setState(LOADING_STATE);
    void dispatch(loadProducts()).then(result =>
      setState({
        status: result ? 'ready' : 'unavailable',
        products: result ?? [],
      }),
    );
  }, [dispatch]);
  useEffect(reloadProducts, [reloadProducts]);

  const getPrice = (productId: ProductId) =>
    products.find(({id}) => id === productId)?.displayPrice;
  return {status, getPrice, reloadProducts};
}
