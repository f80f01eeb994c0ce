INSERT INTO public.users (id, created_at, updated_at, name, email, email_verified, image) VALUES
	('d4363ec1-5073-434d-8b06-c68d3856e10d', '2027-01-07 03:13:26.815+00', '2027-01-07 03:13:26.815+00', '', 'ada@example.org', false, NULL),
	('b8f67617-f943-4012-a3f4-9188709f5788', '2027-01-07 03:13:26.892+00', '2027-01-07 03:13:26.892+00', '', 'ben@example.org', false, NULL),
	('6caa4539-8500-4e6d-951a-d397455d4792', '2027-01-07 03:13:26.946+00', '2027-01-07 03:13:26.946+00', '', 'cleo@example.org', false, NULL);
INSERT INTO public.profiles (id, display_name, name_key, avatar_url, is_public, plan, pro_until, item_count, created_at) VALUES
	('b8f67617-f943-4012-a3f4-9188709f5788', 'Ben', 'ben', NULL, true, 'free', '2026-01-05 10:00:00.687+00', 1, '2026-01-05 10:00:00.551+00'),
	('6caa4539-8500-4e6d-951a-d397455d4792', 'Cléo', 'cleo', NULL, false, 'free', NULL, 1, '2026-01-05 10:00:00.603+00'),
	('d4363ec1-5073-434d-8b06-c68d3856e10d', 'Ada', 'ada', '/api/media/d4363ec1-5073-434d-8b06-c68d3856e10d/325b20a6-efec-490f-9f05-37bd5a82f807.webp', true, 'pro', '2027-01-05 10:00:00.673+00', 10, '2026-01-05 10:00:00.486+00');
INSERT INTO public.releases (id, barcode, format, tmdb_id, film, edition, edition_year, submitted_by, status, trust_score, signals, verified_at, reverified_at) VALUES
	('03ade76e-e031-4554-b574-616a2a1b197c', '5050000000017', 'UHD4K', 348, '{"year": 1979, "title": "Alien", "tmdbId": 348, "genreIds": [27, 878], "posterPath": "/poster348.jpg"}', '40th Anniversary', 2019, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'pending', 67, '{"seconded": false, "filmDated": true, "checkDigit": true, "filmExists": true, "noConflict": false, "knownPrefix": true, "noDuplicate": true, "cleanEdition": true, "noRejections": true, "settledAccount": false, "plausibleFormat": true, "provenSubmitter": false}', NULL, NULL),
	('5ee6cf8e-319d-40b6-b3ee-568e1546858e', '5050000000017', 'BLURAY', 348, '{"year": 1979, "title": "Alien", "tmdbId": 348, "genreIds": [27, 878], "posterPath": "/poster348.jpg"}', NULL, NULL, '6caa4539-8500-4e6d-951a-d397455d4792', 'verified', 75, '{"seconded": true, "filmDated": true, "checkDigit": true, "filmExists": true, "noConflict": false, "knownPrefix": true, "noDuplicate": true, "cleanEdition": true, "noRejections": true, "settledAccount": false, "plausibleFormat": true, "provenSubmitter": false}', '2026-01-05 10:00:00.755+00', NULL),
	('733d0a6a-6244-4a84-8267-b7b2ee5ed520', '5050000000024', 'BLURAY', 129, '{"year": 2001, "title": "Spirited Away", "tmdbId": 129, "genreIds": [16, 10751, 14], "posterPath": "/poster129.jpg"}', NULL, NULL, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'verified', 75, '{"seconded": false, "filmDated": true, "checkDigit": true, "filmExists": true, "noConflict": true, "knownPrefix": true, "noDuplicate": true, "cleanEdition": true, "noRejections": true, "settledAccount": false, "plausibleFormat": true, "provenSubmitter": false}', '2026-01-05 10:00:00.788+00', NULL);
INSERT INTO public.items (id, owner_id, version, title, year, poster_path, genre_ids, stamps, edit_ids, created_at, updated_at, tmdb_id, format, edition, condition, purchase_price, estimated_value, currency, purchase_date, notes, barcode, release_id, listing_id) VALUES
	('8c6bd28d-a893-4be6-a922-9115eb66405d', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 4, 'Le Fabuleux Destin d''Amélie Poulain', 2001, NULL, '{}', '{}', '{}', '2025-12-24 18:00:00+00', '2026-01-05 10:00:00.78+00', 194, 'DVD', NULL, 'good', 7.50, NULL, 'EUR', '2025-11-02', '', NULL, NULL, NULL),
	('aeacdf94-a5bf-46f2-8ec3-b64a135c9eea', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 6, 'Spirited Away', 2001, '/poster129.jpg', '{16,10751,14}', '{}', '{}', '2026-01-05 10:00:00.785+00', '2026-01-05 10:00:00.785+00', 129, 'BLURAY', NULL, 'good', 4800.00, NULL, 'JPY', NULL, '', '5050000000024', '733d0a6a-6244-4a84-8267-b7b2ee5ed520', NULL),
	('3638e3e5-d0d1-4b18-887c-ac328f68e2a3', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 7, 'Wedding, 1994', 1994, NULL, '{}', '{}', '{}', '2026-01-05 10:00:00.794+00', '2026-01-05 10:00:00.794+00', NULL, 'VHS', NULL, 'good', NULL, NULL, 'USD', NULL, '', NULL, NULL, NULL),
	('f66ec776-7ecc-4c0b-b0c5-fc373f3cc7da', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 8, 'Untitled Marmalade Project', NULL, NULL, '{18}', '{}', '{}', '2026-01-05 10:00:00.805+00', '2026-01-05 10:00:00.805+00', 9000002, 'DVD', NULL, 'good', NULL, NULL, 'USD', NULL, '', NULL, NULL, NULL),
	('240e922f-0c45-4366-9a4a-25a3b5c4bd9e', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 9, 'A film that TMDB dropped', NULL, NULL, '{}', '{}', '{}', '2026-01-05 10:00:00.808+00', '2026-01-05 10:00:00.808+00', 9999999, 'DVD', NULL, 'good', 3.00, NULL, 'USD', NULL, '', NULL, NULL, NULL),
	('714122e7-3c79-412d-ac68-beedabfd6728', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 13, 'The Godfather Trilogy', 1972, NULL, '{}', '{"title": 1767608400825, "tmdbId": 1767608400825, "genreIds": 1767608400825, "posterPath": 1767608400825}', '{}', '2026-01-05 10:00:00.815+00', '2026-01-05 10:20:00.825+00', NULL, 'DVD', NULL, 'good', NULL, NULL, 'USD', NULL, '', NULL, NULL, NULL),
	('6dcf859f-75df-4678-9329-0e82bf013069', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 15, 'Blade Runner', 1982, '/poster78.jpg', '{878,18,53}', '{"year": 1767608400820, "notes": 1767608400835, "title": 1767608400820, "tmdbId": 1767608400820, "genreIds": 1767608400820, "posterPath": 1767608400820, "estimatedValue": 1767608400835}', '{17533a0e-700e-4a32-b7b0-7d3c6392c064}', '2026-01-05 10:00:00.812+00', '2026-01-05 10:20:00.835+00', 78, 'DVD', NULL, 'good', 5.00, 12.00, 'USD', '2025-06-01', 'Second note', NULL, NULL, NULL),
	('61f77d05-bf76-4d2f-a4cc-37841f335f4e', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 18, 'Parasite', 2019, '/poster496243.jpg', '{35,53,18}', '{}', '{}', '2026-01-05 10:20:00.848+00', '2026-01-05 10:20:00.848+00', 496243, 'BLURAY', NULL, 'good', 15.00, 11.00, 'USD', '2025-12-30', '', NULL, NULL, NULL),
	('f9262fe0-21af-4173-bbb2-e4b568862244', 'b8f67617-f943-4012-a3f4-9188709f5788', 26, 'Aliens', 1986, '/poster679.jpg', '{28,53,878}', '{}', '{}', '2026-01-05 10:20:00.869+00', '2026-01-05 10:20:00.869+00', 679, 'BLURAY', NULL, 'good', NULL, NULL, 'USD', NULL, '', NULL, NULL, NULL),
	('281f16f5-5138-4a73-b98c-606ae5d19cf2', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 28, 'Alien', 1979, '/poster348.jpg', '{27,878}', '{}', '{}', '2026-01-05 10:00:00.765+00', '2026-01-05 10:00:00.765+00', 348, 'UHD4K', '40th Anniversary', 'mint', 24.99, 40.00, 'USD', '2025-03-27', 'Line one
line two, "quoted", it''s a back\slash 🎞️', '5050000000017', '03ade76e-e031-4554-b574-616a2a1b197c', '15768368-f312-48e3-abb5-7a4b5024563c'),
	('4aac94d3-49a3-4b81-98d8-b825ca5a66e8', '6caa4539-8500-4e6d-951a-d397455d4792', 31, 'Holiday tape', NULL, NULL, '{}', '{}', '{}', '2026-01-05 10:20:00.873+00', '2026-01-05 10:20:00.873+00', NULL, 'VHS', NULL, 'good', NULL, NULL, 'USD', NULL, '', NULL, NULL, '97dc7e2f-3f9b-4976-bf44-e486d102d3b6'),
	('ea3b0a02-0cc5-49df-94cb-9147caf249b7', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 32, 'Alien', 1979, '/poster348.jpg', '{27,878}', '{}', '{}', '2026-01-05 10:00:00.775+00', '2026-01-05 10:00:00.775+00', 348, 'VHS', NULL, 'poor', 0.00, 0.00, 'USD', NULL, '', NULL, NULL, NULL);
INSERT INTO public.listings (id, item_id, seller_id, type, status, price, currency, trade_wants, description, photo_urls, tmdb_id, title, year, poster_path, format, edition, condition, created_at) VALUES
	('15768368-f312-48e3-abb5-7a4b5024563c', '281f16f5-5138-4a73-b98c-606ae5d19cf2', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'sale_or_trade', 'active', 35.00, 'USD', 'Aliens on 4K', 'Slipcover included', '{/api/media/d4363ec1-5073-434d-8b06-c68d3856e10d/31540087-95a8-4c57-8a56-8698c0e82793.webp}', 348, 'Alien', 1979, '/poster348.jpg', 'UHD4K', '40th Anniversary', 'mint', '2026-01-05 10:20:00.879+00'),
	('97dc7e2f-3f9b-4976-bf44-e486d102d3b6', '4aac94d3-49a3-4b81-98d8-b825ca5a66e8', '6caa4539-8500-4e6d-951a-d397455d4792', 'trade', 'active', NULL, 'USD', 'Any western', '', '{}', NULL, 'Holiday tape', NULL, NULL, 'VHS', NULL, 'good', '2026-01-05 10:20:00.911+00'),
	('32abf9fd-ca38-4be6-82dc-5f4110d707d7', 'ea3b0a02-0cc5-49df-94cb-9147caf249b7', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'sale', 'closed', 1.00, 'USD', NULL, '', '{}', 348, 'Alien', 1979, '/poster348.jpg', 'VHS', NULL, 'poor', '2026-01-05 10:20:00.906+00'),
	('a195adca-5edf-4474-a144-82c934841f6d', NULL, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'sale', 'withdrawn', 2.00, 'USD', NULL, '', '{}', 679, 'Aliens', 1986, '/poster679.jpg', 'DVD', NULL, 'good', '2026-01-05 10:20:00.899+00');
INSERT INTO public.activity_events (id, actor_id, kind, item_id, listing_id, burst, folded, created_at) OVERRIDING SYSTEM VALUE VALUES
	(5, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '3638e3e5-d0d1-4b18-887c-ac328f68e2a3', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', false, '2026-01-05 10:00:00.794+00'),
	(6, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', 'f66ec776-7ecc-4c0b-b0c5-fc373f3cc7da', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', false, '2026-01-05 10:00:00.805+00'),
	(1, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '281f16f5-5138-4a73-b98c-606ae5d19cf2', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', true, '2026-01-05 10:00:00.765+00'),
	(7, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '240e922f-0c45-4366-9a4a-25a3b5c4bd9e', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', false, '2026-01-05 10:00:00.808+00'),
	(2, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', 'ea3b0a02-0cc5-49df-94cb-9147caf249b7', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', true, '2026-01-05 10:00:00.775+00'),
	(8, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '6dcf859f-75df-4678-9329-0e82bf013069', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', false, '2026-01-05 10:00:00.812+00'),
	(3, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '8c6bd28d-a893-4be6-a922-9115eb66405d', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', true, '2026-01-05 10:00:00.78+00'),
	(9, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '714122e7-3c79-412d-ac68-beedabfd6728', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', false, '2026-01-05 10:00:00.815+00'),
	(4, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', 'aeacdf94-a5bf-46f2-8ec3-b64a135c9eea', NULL, '0b0e7334-f63c-4bfa-bbee-fae270ef16a4', true, '2026-01-05 10:00:00.785+00'),
	(11, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'item_added', '61f77d05-bf76-4d2f-a4cc-37841f335f4e', NULL, '5dd9aaa2-d269-4903-9d42-f12e65a3ebb4', false, '2026-01-05 10:20:00.848+00'),
	(12, 'b8f67617-f943-4012-a3f4-9188709f5788', 'item_added', 'f9262fe0-21af-4173-bbb2-e4b568862244', NULL, '55b8c324-1dc1-45ba-886c-f0c11431e8e0', false, '2026-01-05 10:20:00.869+00'),
	(13, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'listing_created', '281f16f5-5138-4a73-b98c-606ae5d19cf2', '15768368-f312-48e3-abb5-7a4b5024563c', '3ad2e786-e6fc-4e24-9c01-5338d01147bc', false, '2026-01-05 10:20:00.879+00'),
	(15, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'listing_created', 'ea3b0a02-0cc5-49df-94cb-9147caf249b7', '32abf9fd-ca38-4be6-82dc-5f4110d707d7', '3ad2e786-e6fc-4e24-9c01-5338d01147bc', false, '2026-01-05 10:20:00.906+00');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('6caa4539-8500-4e6d-951a-d397455d4792', 'b8f67617-f943-4012-a3f4-9188709f5788', '2026-01-05 10:20:01.041+00');
INSERT INTO public.conversations (id, listing_id, buyer_id, seller_id, title, year, format, deal_done, last_position, last_message_at) VALUES
	('a47c4e19-b71b-459c-8014-dee4599b3dbf', '15768368-f312-48e3-abb5-7a4b5024563c', 'b8f67617-f943-4012-a3f4-9188709f5788', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'Alien', 1979, 'UHD4K', true, 3, '2026-01-05 10:20:00.938+00'),
	('a999f3e4-5f36-4c04-935e-a81db4f716b7', 'a195adca-5edf-4474-a144-82c934841f6d', '6caa4539-8500-4e6d-951a-d397455d4792', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'Aliens', 1986, 'DVD', false, 1, '2026-01-05 10:20:00.947+00'),
	('40276ccc-3742-40dc-a926-2f23c4c62b78', '32abf9fd-ca38-4be6-82dc-5f4110d707d7', NULL, 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'Alien', 1979, 'VHS', false, 1, '2026-01-05 10:20:00.956+00');
INSERT INTO public.credentials (id, created_at, updated_at, user_id, account_id, provider_id, password, access_token, refresh_token, id_token, access_token_expires_at, refresh_token_expires_at, scope) VALUES
	('f24c9edf-a935-44d0-92cd-de9f99e0ea6f', '2027-01-07 03:13:26.823+00', '2027-01-07 03:13:26.823+00', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'credential', '$argon2id$v=19$m=19456,t=2,p=1$WYc4zAxMIw0yhRH9Q8i+eh/SB9XO/Y9b/k+s1lCWjpg$DHvvUoUuhktcXTSb0p7ZvttkGQUsIaLPGz1AczRVIwg', NULL, NULL, NULL, NULL, NULL, NULL),
	('8245043b-8e66-4070-be2c-6db7e16145ba', '2027-01-07 03:13:26.895+00', '2027-01-07 03:13:26.895+00', 'b8f67617-f943-4012-a3f4-9188709f5788', 'b8f67617-f943-4012-a3f4-9188709f5788', 'credential', '$argon2id$v=19$m=19456,t=2,p=1$hnnutLT8rgzGKlgnuqctVj8OyAf6kcEkMfU0v3k8Mls$5QFxE/8V4kSE4UEQDuPODAzhESP20abMxpNiA67o/Bg', NULL, NULL, NULL, NULL, NULL, NULL),
	('26715d38-9b97-4ec5-b7da-6cf575dee889', '2027-01-07 03:13:26.948+00', '2027-01-07 03:13:26.948+00', '6caa4539-8500-4e6d-951a-d397455d4792', '6caa4539-8500-4e6d-951a-d397455d4792', 'credential', '$argon2id$v=19$m=19456,t=2,p=1$PumFlGiqtNyCvTqFCY8v6HnRxfxj72KzBgMXRFcjbeM$3/qD4sEh5cohg9inVLDIyek/HnXg01ary79KRmJd+rw', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.follows (follower_id, followee_id, created_at) VALUES
	('b8f67617-f943-4012-a3f4-9188709f5788', 'd4363ec1-5073-434d-8b06-c68d3856e10d', '2026-01-05 10:00:00.715+00'),
	('6caa4539-8500-4e6d-951a-d397455d4792', 'd4363ec1-5073-434d-8b06-c68d3856e10d', '2026-01-05 10:00:00.718+00'),
	('d4363ec1-5073-434d-8b06-c68d3856e10d', 'b8f67617-f943-4012-a3f4-9188709f5788', '2026-01-05 10:00:00.72+00');
INSERT INTO public.insights (id, owner_id, rank, kind, text, item_ids, item_count, basis, generated_at) VALUES
	('a601f6c7-b181-46d8-871d-f79a1913eacd', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 0, 'doubles', 'You own 2 copies of Alien.', '{ea3b0a02-0cc5-49df-94cb-9147caf249b7,281f16f5-5138-4a73-b98c-606ae5d19cf2}', 2, '32/10 2026-01-05 built-in', '2026-01-05 10:20:01.058+00'),
	('f5c83ba1-e12d-41d8-bf69-1c79982b3c23', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 1, 'insurance', 'An insurer would find 3 items with no price or value and 6 items with no purchase date.', '{714122e7-3c79-412d-ac68-beedabfd6728,f66ec776-7ecc-4c0b-b0c5-fc373f3cc7da,3638e3e5-d0d1-4b18-887c-ac328f68e2a3,240e922f-0c45-4366-9a4a-25a3b5c4bd9e,aeacdf94-a5bf-46f2-8ec3-b64a135c9eea,ea3b0a02-0cc5-49df-94cb-9147caf249b7}', 6, '32/10 2026-01-05 built-in', '2026-01-05 10:20:01.058+00'),
	('15aa0a8b-1ab5-44a1-ac6e-e6afa4c2920b', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 2, 'best-buy', 'Your best buy in USD is Alien: you paid $24.99 and value it at $40.00, up $15.01.', '{281f16f5-5138-4a73-b98c-606ae5d19cf2}', 1, '32/10 2026-01-05 built-in', '2026-01-05 10:20:01.058+00');
INSERT INTO public.installation (id, secret, epoch) VALUES
	(true, '118d8ecb-f3a7-4ee9-87de-03fc7feb1eb5f97d3408-5fbd-4a2c-b3e1-117d40024c3a', '091d0204-b6a6-4bd2-ac1d-4ebe2c5ff4b6');
INSERT INTO public.messages (id, conversation_id, sender_id, "position", kind, body, created_at, read_at) VALUES
	('85870666-665e-4427-856c-a8bd9785e97a', 'a47c4e19-b71b-459c-8014-dee4599b3dbf', 'b8f67617-f943-4012-a3f4-9188709f5788', 1, 'text', 'Would you take 30?', '2026-01-05 10:20:00.925+00', '2026-01-05 10:20:00.929+00'),
	('b6a4da65-fd09-4aff-bdee-3500eae32720', 'a47c4e19-b71b-459c-8014-dee4599b3dbf', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 2, 'text', '32 and it''s yours.', '2026-01-05 10:20:00.932+00', NULL),
	('f85d3094-19a0-48d8-aafd-23f8fc350b5d', 'a47c4e19-b71b-459c-8014-dee4599b3dbf', 'b8f67617-f943-4012-a3f4-9188709f5788', 3, 'deal_done', 'I''ve marked this deal as done. Please close the listing.', '2026-01-05 10:20:00.938+00', NULL),
	('b5c3791b-869d-4bc3-b295-5c5c6b61ac75', 'a999f3e4-5f36-4c04-935e-a81db4f716b7', '6caa4539-8500-4e6d-951a-d397455d4792', 1, 'text', 'Is it region 2?', '2026-01-05 10:20:00.947+00', '2026-01-05 10:20:00.969+00');
INSERT INTO public.movies (tmdb_id, title, original_title, release_year, poster_path, backdrop_path, overview, genre_ids, votes, fetched_at, director, runtime, detailed_at) VALUES
	(78, 'Blade Runner', NULL, 1982, '/poster78.jpg', '/backdrop78.jpg', 'A stand-in for the story of Blade Runner.', '{878,18,53}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(129, 'Spirited Away', '千と千尋の神隠し', 2001, '/poster129.jpg', '/backdrop129.jpg', 'A stand-in for the story of Spirited Away.', '{16,10751,14}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(194, 'Amélie', 'Le Fabuleux Destin d''Amélie Poulain', 2001, '/poster194.jpg', '/backdrop194.jpg', 'A stand-in for the story of Amélie.', '{35,10749}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(238, 'The Godfather', NULL, 1972, '/poster238.jpg', '/backdrop238.jpg', 'A stand-in for the story of The Godfather.', '{18,80}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(679, 'Aliens', NULL, 1986, '/poster679.jpg', '/backdrop679.jpg', 'A stand-in for the story of Aliens.', '{28,53,878}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(496243, 'Parasite', '기생충', 2019, '/poster496243.jpg', '/backdrop496243.jpg', 'A stand-in for the story of Parasite.', '{35,53,18}', 5000, '2026-01-05 10:00:00.298+00', NULL, NULL, NULL),
	(9000002, 'Untitled Marmalade Project', NULL, NULL, NULL, '/backdrop9000002.jpg', 'A stand-in for the story of Untitled Marmalade Project.', '{18}', 12, '2026-01-05 10:00:00.802+00', 'Alan Smithee', 100, '2026-01-05 10:00:00.802+00'),
	(348, 'Alien', NULL, 1979, '/poster348.jpg', '/backdrop348.jpg', 'A stand-in for the story of Alien.', '{27,878}', 5000, '2026-01-05 10:20:01.102+00', 'Ridley Scott', 117, '2026-01-05 10:20:01.102+00');
INSERT INTO public.plan_events (owner_id, id, kind, pro_until, created_at) VALUES
	('d4363ec1-5073-434d-8b06-c68d3856e10d', 'eb038ab4-35be-4da5-9e83-b317c329bd79', 'year', '2027-01-05 10:00:00.673+00', '2026-01-05 10:00:00.673+00'),
	('b8f67617-f943-4012-a3f4-9188709f5788', 'fec9ddc5-2365-483e-858b-9455906c6e29', 'month', '2026-02-05 10:00:00.678+00', '2026-01-05 10:00:00.678+00'),
	('b8f67617-f943-4012-a3f4-9188709f5788', '8dccbefc-ee93-4273-b350-50c342e3ea1c', 'cancelled', '2026-01-05 10:00:00.687+00', '2026-01-05 10:00:00.687+00');
INSERT INTO public.reports (id, reporter_id, author_id, kind, subject_id, excerpt, reason, created_at) VALUES
	('c2aaf8de-9c95-4bf6-83f9-8b6d10c03d42', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'b8f67617-f943-4012-a3f4-9188709f5788', 'message', '85870666-665e-4427-856c-a8bd9785e97a', 'Would you take 30?', 'Haggling', '2026-01-05 10:20:01.047+00');
INSERT INTO public.sessions (id, created_at, updated_at, user_id, token, expires_at, ip_address, user_agent) VALUES
	('8aa6412c-69d8-46c1-aa08-579470550f99', '2027-01-07 03:13:26.827+00', '2027-01-07 03:13:26.827+00', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 'nbVqPBAGyBQwrxkRhCLAZYju6FtdVIhx', '2200-01-01 00:00:00+00', '127.1.0.3', ''),
	('ec95aa25-5c10-4cd4-a8db-6f866e8b8f71', '2027-01-07 03:13:26.897+00', '2027-01-07 03:13:26.897+00', 'b8f67617-f943-4012-a3f4-9188709f5788', 'ifVTvKoExoxL6hM3NYfXroR0H9Acnq00', '2200-01-01 00:00:00+00', '127.1.0.5', ''),
	('90e685a0-14fa-4a22-a7ee-4d15ee9c6609', '2027-01-07 03:13:26.949+00', '2027-01-07 03:13:26.949+00', '6caa4539-8500-4e6d-951a-d397455d4792', 'pPYsBoJ0nBHpBlo4vC41ZUdWG56cFdya', '2200-01-01 00:00:00+00', '127.1.0.7', '');
INSERT INTO public.shelf_migrations (hash) VALUES
	('392432744b9c71f75dbb2e249e212766c603fa1e3f842406f0b4caae49b55eb6'),
	('622ab4bb05262f934563e4ab9fb75453fa5c774b76ae360b983e7000dde93f61'),
	('9d398491561f3127d2160b17b2b09caedc83d2e8ddbb9b2087fa05e74f6710eb'),
	('27596f15b5bce7925c91306f04143c521420dcf669a7885728b97aadb5018ef1'),
	('1dd6b4889132ede2e7c0bb8c57e27b2c0a23691a78e2902013f7f661131f75bb');
INSERT INTO public.sign_in_attempts (key, count, ends_at) VALUES
	('127.1.0.3|/sign-up/email', 1, '2026-01-05 10:01:00.402+00'),
	('127.1.0.5|/sign-up/email', 1, '2026-01-05 10:01:00.507+00'),
	('127.1.0.7|/sign-up/email', 1, '2026-01-05 10:01:00.56+00'),
	('127.1.0.9|/sign-up/email', 1, '2026-01-05 10:01:00.611+00'),
	('127.1.0.62|/verify-password', 1, '2026-01-05 10:21:00.972+00');
INSERT INTO public.submissions (id, barcode, format, tmdb_id, film, edition, edition_year, submitted_by, created_at) VALUES
	('422c6e3c-73e3-4661-bd17-438b806e9afa', '5050000000017', 'UHD4K', 679, '{"year": 1986, "title": "Aliens", "tmdbId": 679, "genreIds": [28, 53, 878], "posterPath": "/poster679.jpg"}', NULL, NULL, 'b8f67617-f943-4012-a3f4-9188709f5788', '2026-01-05 10:00:00.745+00'),
	('561e6402-0218-4f5d-a716-921d452b0447', '5050000000017', 'UHD4K', 348, '{"year": 1979, "title": "Alien", "tmdbId": 348, "genreIds": [27, 878], "posterPath": "/poster348.jpg"}', '40th Anniversary', 2019, 'd4363ec1-5073-434d-8b06-c68d3856e10d', '2026-01-05 10:00:00.725+00'),
	('2464b4c1-2832-41b2-ae8e-64dd537ba37e', '5050000000017', 'BLURAY', 348, '{"year": 1979, "title": "Alien", "tmdbId": 348, "genreIds": [27, 878], "posterPath": "/poster348.jpg"}', NULL, NULL, '6caa4539-8500-4e6d-951a-d397455d4792', '2026-01-05 10:00:00.755+00'),
	('c1570c1c-0a52-4764-b987-ea7a58ee515e', '5050000000024', 'BLURAY', 129, '{"year": 2001, "title": "Spirited Away", "tmdbId": 129, "genreIds": [16, 10751, 14], "posterPath": "/poster129.jpg"}', NULL, NULL, 'd4363ec1-5073-434d-8b06-c68d3856e10d', '2026-01-05 10:00:00.788+00');
INSERT INTO public.tmdb_pace (id, booked_until) VALUES
	(true, 1799291607482.8464);
INSERT INTO public.tombstones (owner_id, version, id) VALUES
	('d4363ec1-5073-434d-8b06-c68d3856e10d', 19, '2e8c7a0a-a9dc-4044-8679-eecea352445a'),
	('b8f67617-f943-4012-a3f4-9188709f5788', 25, 'ba23f0f6-77d0-4c65-9ab1-0aa14c49419c'),
	('d4363ec1-5073-434d-8b06-c68d3856e10d', 33, '53ee7f4e-f558-43a9-b379-55aa43e2f814');
INSERT INTO public.warmed_pages (page, fetched_at) VALUES
	(1, '2026-01-05 10:00:00.303+00'),
	(2, '2026-01-05 10:00:00.303+00');
INSERT INTO public.wishes (id, owner_id, version, title, year, poster_path, genre_ids, stamps, edit_ids, created_at, updated_at, tmdb_id, preferred_format, note) VALUES
	('dc0bed38-7080-4e90-a872-1092145d185c', 'd4363ec1-5073-434d-8b06-c68d3856e10d', 21, 'The Godfather', 1972, '/poster238.jpg', '{18,80}', '{"preferredFormat": 1767608400856}', '{}', '2026-01-05 10:20:00.853+00', '2026-01-05 10:20:00.856+00', 238, 'UHD4K', 'Any edition'),
	('b6b76bd7-6eee-401c-a51d-3aec1216788c', 'b8f67617-f943-4012-a3f4-9188709f5788', 22, 'Blade Runner', 1982, '/poster78.jpg', '{878,18,53}', '{}', '{}', '2026-01-05 10:20:00.859+00', '2026-01-05 10:20:00.859+00', 78, 'BLURAY', 'From the phone'),
	('fb1a5214-45af-4e32-801f-3a7248878929', 'b8f67617-f943-4012-a3f4-9188709f5788', 23, 'Blade Runner', 1982, '/poster78.jpg', '{878,18,53}', '{}', '{}', '2026-01-05 10:20:00.861+00', '2026-01-05 10:20:00.861+00', 78, 'BLURAY', 'From the tablet');
SELECT pg_catalog.setval('public.activity_events_id_seq', 15, true);
SELECT pg_catalog.setval('public.row_versions', 34, true);
