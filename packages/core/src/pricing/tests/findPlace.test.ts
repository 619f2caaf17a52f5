import { expect, it } from 'vitest';
import { findPlace } from '../place/findPlace';

it.each([
  ['paris 11e', 'Paris'],
  ['Paris XIe', 'Paris'],
  ['Paris11', 'Paris'],
  ['75011', 'Paris'],
  ['75 011', 'Paris'],
  ['75011Paris', 'Paris'],
  ['69003', 'Lyon'],
  ['St-Étienne', 'Saint-Étienne'],
  ['  SAINT ETIENNE ', 'Saint-Étienne'],
  ["Villeneuve d'Ascq", 'Villeneuve-d’Ascq'],
  ['Lyon, France', 'Lyon'],
  ['Lyon Croix-Rousse', 'Lyon'],
  ['12 rue de Paris, Lyon', 'Lyon'],
  ['12 rue de Paris Lyon', 'Lyon'],
  ['12, rue de Lyon\n75012 Paris', 'Paris'],
  ['75, rue du Nord, Dijon', 'Dijon'],
  ['Lyon, appartement 12', 'Lyon'],
  ['CS 70001, 33000 Bordeaux Cedex 9', 'Bordeaux'],
  ['Sainte-Foy-lès-Lyon', 'Sainte-Foy-lès-Lyon'],
  ['Saint-Denis (93)', 'Saint-Denis'],
  ['Saint-Denis 93', 'Saint-Denis'],
  ['12 avenue Foch Versailles', 'Versailles'],
  ['3 rue Victor Hugo Neuilly-sur-Seine', 'Neuilly-sur-Seine'],
  ['12 rue du Faubourg Saint-Denis, Paris', 'Paris'],
  ['78460 Chevreuse', 'Yvelines'],
  ['Chevreuse, Yvelines', 'Yvelines'],
  ['62170 Montreuil', 'Pas-de-Calais'],
  ['38200 Vienne', 'Isère'],
  ['20000', 'Corse-du-Sud'],
  ['20200', 'Haute-Corse'],
  ['Corsica', 'Corse'],
  ['97400', 'La Réunion'],
  ['Ile de France', 'Île-de-France'],
  ['région parisienne', 'Île-de-France'],
])('reads %j as %s', (typed, name) => {
  expect(findPlace(typed)?.name).toBe(name);
});

it.each([
  ['', 'nothing was typed'],
  ['Trifouillis', 'the town is unknown'],
  ['12 rue de Paris', 'it is a street'],
  ['8 rue de Sèvres', 'it is a street'],
  ['4 impasse Saint-Cloud', 'it is a street'],
  ['Marseille-en-Beauvaisis', 'it is another town'],
  ['Le Touquet-Paris-Plage', 'it is another town'],
  ['Saint-Denis', 'two towns have that name'],
  ['Vienne', 'it is a département, and a town in another'],
  ['75011 Lyon', 'the postcode and city disagree'],
  ['Paris, Texas', 'it is abroad'],
  ['10115 Berlin', 'it is abroad'],
  ['99999', 'no département has that postcode'],
])('finds no place in %j, since %s', typed => {
  expect(findPlace(typed)).toBeUndefined();
});

it.each([
  ['Paris', 1.25],
  ['93200 Saint-Denis', 1.15],
  ['97400 Saint-Denis', 1.2],
  ['Lyon', 1.08],
  ['Dijon', 1],
  ['Guéret', 0.93],
])('prices %s at %d times the national book', (typed, factor) => {
  expect(findPlace(typed)?.factor).toBe(factor);
});
