INSERT INTO users (id, email, email_hash, username, display_name, photo_key, color, onboarding_step, is_premium, has_saved_place, is_findable_by_contacts, push_token, notification_preferences, time_zone, coarse_lat, coarse_lng, suspended_at, created_at) VALUES
	('7f8002c1-d295-4fcd-9324-198eedb042a8', 'sam@example.com', 'cd25a6171969f2a3c6e35c7667e3908ef1bd2424241db04411a0eec454ca6c16', 'sam', 'sam', NULL, '#1F6FB5', 'done', false, false, false, NULL, '{}', NULL, NULL, NULL, '2027-01-15 17:00:30+00', '2027-01-15 17:00:00+00'),
	('6bed0d00-315d-4026-8dcf-c69a90b96942', 'dave@example.com', '7b34211350ff567970974e1e2b98d319a601969e74fd1a957bc889b8332d00eb', 'dave', 'dave', NULL, '#8F6A08', 'done', false, true, false, 'dave-token', '{}', 'Europe/Rome', 43.77, 11.26, NULL, '2027-01-15 17:00:00+00'),
	('ed741184-d77a-411a-8f9f-a1aa8ea20682', 'mallory@example.com', 'c9c47fe828a0011508f049c5f57509ac09d1bc4a5145f71773abb59b8bd7e082', 'mallory', 'mallory', NULL, '#BF4F10', 'done', false, false, false, NULL, '{}', NULL, NULL, NULL, NULL, '2027-01-15 17:00:00+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', 'alice@example.com', 'ff8d9819fc0e12bf0d24892e45987e249a28dce836a85cad60e28eaaa8c6d976', 'alice', 'Alice D''Angelò', 'dc522c93-d088-4ba8-ad2b-6b0b1705f2a7', '#1F6FB5', 'done', false, true, true, 'Alice', '{}', 'Europe/Rome', 43.77, 11.26, NULL, '2027-01-15 17:00:00+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'bob@example.com', '5ff860bf1190596c7188ab851db691f0f3169c453936e9e1eba2f9a47f7a0018', 'bob', 'bob', '8cf58184-dd1f-4305-ab41-fe4a0d469912', '#6A48EE', 'done', false, true, true, 'Bob', '{"profile_view": false}', 'Europe/Rome', 43.77, 11.26, NULL, '2027-01-15 17:00:00+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'carol@example.com', 'e0d47ca1bc1eb62e650fc1fd660a9bfbf7cba8dc6337d81df7ea9aa9071a24a5', 'carol', 'carol', NULL, '#1F6FB5', 'done', true, true, false, NULL, '{}', NULL, NULL, NULL, NULL, '2027-01-15 17:00:00+00');
INSERT INTO areas (id, quadkey, city_id, owner_id, owned_since) VALUES
	('14287_14843', 1078157726345155, 2267057, '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-15 17:00:12+00'),
	('14848_15399', 1739573962254133, 3176959, 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:33+00');
INSERT INTO area_scores (area_id, user_id, place_count, love_count, score, first_place_at) VALUES
	('14287_14843', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 1, 0, 10, '2027-01-15 17:00:12+00'),
	('14848_15399', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 1, 1, 11, '2027-01-15 17:00:09+00'),
	('14848_15399', 'd31402e0-82b1-469a-9c35-6266ddc13563', 1, 3, 13, '2027-01-15 17:00:08+00'),
	('14848_15399', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 1, 1, 11, '2027-01-15 17:00:11+00');
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', '2027-01-15 17:00:30+00');
INSERT INTO chats (id, kind, title, first_user_id, second_user_id, last_sequence, updated_at) VALUES
	('cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 'meetup', 'Alice', NULL, NULL, 2, '2027-01-15 17:00:17+00'),
	('d56cf91c-d490-45b8-88c1-c987626e9c68', 'meetup', 'Bob', NULL, NULL, 1, '2027-01-15 17:00:18+00'),
	('8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 'direct', NULL, 'd31402e0-82b1-469a-9c35-6266ddc13563', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 3, '2027-01-15 17:00:27+00'),
	('8fd6bbaf-9851-4594-8e65-52eecba40518', 'direct', NULL, '6bed0d00-315d-4026-8dcf-c69a90b96942', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 1, '2027-01-15 17:00:28+00');
INSERT INTO chat_members (chat_id, user_id, last_read_sequence, has_sent_message, joined_at) VALUES
	('cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 'd31402e0-82b1-469a-9c35-6266ddc13563', 0, false, '2027-01-15 17:00:08+00'),
	('d56cf91c-d490-45b8-88c1-c987626e9c68', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 0, false, '2027-01-15 17:00:09+00'),
	('cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 0, true, '2027-01-15 17:00:16+00'),
	('cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 1, true, '2027-01-15 17:00:17+00'),
	('d56cf91c-d490-45b8-88c1-c987626e9c68', 'd31402e0-82b1-469a-9c35-6266ddc13563', 0, true, '2027-01-15 17:00:18+00'),
	('8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 'd31402e0-82b1-469a-9c35-6266ddc13563', 0, true, '2027-01-15 17:00:24+00'),
	('8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 2, true, '2027-01-15 17:00:24+00'),
	('8fd6bbaf-9851-4594-8e65-52eecba40518', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 0, false, '2027-01-15 17:00:28+00'),
	('8fd6bbaf-9851-4594-8e65-52eecba40518', '6bed0d00-315d-4026-8dcf-c69a90b96942', 0, true, '2027-01-15 17:00:28+00');
INSERT INTO photos (key, upload_id, uploader_id, purpose, lat, lng, captured_at, attached_at, hidden_reason, created_at) VALUES
	('6617a0e4-f865-41ef-b2a4-06fc610ad44b', '2af117ea-3bde-48ca-99a5-569e6f8ce398', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'public', 43.7696, 11.2558, '2027-01-15 17:00:08+00', '2027-01-15 17:00:08+00', NULL, '2027-01-15 17:00:08+00'),
	('dc522c93-d088-4ba8-ad2b-6b0b1705f2a7', '77d76702-3861-448a-b223-6e62a877e0d5', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'avatar', NULL, NULL, NULL, '2027-01-15 17:00:08+00', NULL, '2027-01-15 17:00:08+00'),
	('3199a0ef-6d98-4476-9225-59f71b3a7c80', 'a2a69c3a-e4f6-4f52-b028-4ef941fa56d2', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'public', 43.7696, 11.255862269444444, '2027-01-15 17:00:09+00', '2027-01-15 17:00:09+00', NULL, '2027-01-15 17:00:09+00'),
	('8cf58184-dd1f-4305-ab41-fe4a0d469912', '8bbb95ea-9d6b-4336-9d86-14896b62d231', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'avatar', NULL, NULL, NULL, '2027-01-15 17:00:09+00', NULL, '2027-01-15 17:00:09+00'),
	('67e9f4f7-e274-41df-a982-a3505a7c217a', 'df626e9e-bade-424a-a1eb-b3875f032dd0', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'private', 43.7696, 11.2558, '2027-01-15 17:00:10+00', '2027-01-15 17:00:10+00', NULL, '2027-01-15 17:00:10+00'),
	('cc7d9af3-370a-4c8b-960e-d095ebfd70a1', '25ce1680-ac2f-4339-a048-03bcc7bd8103', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'public', 43.77013959166666, 11.2558, '2027-01-15 17:00:11+00', '2027-01-15 17:00:11+00', NULL, '2027-01-15 17:00:11+00'),
	('2597ce6a-08e1-4541-a6ab-9f9d3f664ec7', '8f893124-1150-40a9-9bf4-ec96873e3e23', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'public', 38.716300000000004, -9.1316, '2027-01-15 17:00:12+00', '2027-01-15 17:00:12+00', NULL, '2027-01-15 17:00:12+00'),
	('550bbb63-202a-4632-a2ff-5cb552bf99ec', 'c85d4224-3f57-4444-a679-6cb60f7bca99', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', 'public', 43.771218777777776, 11.2558, '2027-01-15 17:00:14+00', '2027-01-15 17:00:14+00', NULL, '2027-01-15 17:00:14+00'),
	('badbcda1-0cf6-46fa-9b54-e99482f5829e', 'f42bdde8-469a-4826-b0be-3ca13fe25438', '7f8002c1-d295-4fcd-9324-198eedb042a8', 'public', 43.77175836944444, 11.2558, '2027-01-15 17:00:15+00', '2027-01-15 17:00:15+00', NULL, '2027-01-15 17:00:15+00'),
	('6f087d11-3273-4151-98c5-f3d2e6dca407', 'fa252dab-cbd0-4dc1-a095-b94a4333b11a', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'public', 43.7696, 11.2558, '2027-01-15 17:00:22+00', '2027-01-15 17:00:22+00', NULL, '2027-01-15 17:00:22+00'),
	('deecd4ee-8e07-4dff-8006-7535047890db', 'dacdfe31-a18d-4d85-a500-7f27b75288ca', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'private', 38.716300000000004, -9.1316, '2026-06-27 12:00:00+00', '2027-01-15 17:00:23+00', NULL, '2027-01-15 17:00:23+00'),
	('ba01a77a-0ba4-412c-a5c5-605c68aead45', '890daf43-4737-4f1c-b80a-72604b717ad2', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'public', 43.7696, 11.2558, '2027-01-15 17:00:33+00', NULL, NULL, '2027-01-15 17:00:33+00');
INSERT INTO places (id, owner_id, title, category, lat, lng, quadkey, area_id, city_id, city_name, time_zone, week_start, photo_key, captured_at, visibility, status, hidden_reason, love_count, checkin_count, created_at) VALUES
	('0eff3c67-74bd-48a4-9a67-0d8bbbd297c8', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Private cafe', 'cafe', 43.7696, 11.2558, 1739573962114371, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', '67e9f4f7-e274-41df-a982-a3505a7c217a', '2027-01-15 17:00:10+00', 'private', 'active', NULL, 0, 0, '2027-01-15 17:00:10+00'),
	('3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob cafe', 'cafe', 43.7696, 11.255862268819097, 1739573962117138, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', '3199a0ef-6d98-4476-9225-59f71b3a7c80', '2027-01-15 17:00:09+00', 'public', 'active', NULL, 1, 0, '2027-01-15 17:00:09+00'),
	('916f9c41-6833-4520-a913-c04298ef0547', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice cafe', 'cafe', 43.7696, 11.2558, 1739573962114371, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', '6617a0e4-f865-41ef-b2a4-06fc610ad44b', '2027-01-15 17:00:08+00', 'public', 'active', NULL, 3, 1, '2027-01-15 17:00:08+00'),
	('9e273d01-bc7c-4d01-9a74-a63c225c28f0', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'Miradouro da Graça', 'viewpoint', 38.7163, -9.1316, 1078157723459878, '14287_14843', 2267057, 'Lisbon', 'Europe/Lisbon', '2027-01-11', '2597ce6a-08e1-4541-a6ab-9f9d3f664ec7', '2027-01-15 17:00:12+00', 'public', 'active', NULL, 0, 1, '2027-01-15 17:00:12+00'),
	('e34373c9-74eb-4d82-8308-787ac6bc767f', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', 'Hidden rooftop', 'viewpoint', 43.7712187766547, 11.2558, 1739573604034539, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', '550bbb63-202a-4632-a2ff-5cb552bf99ec', '2027-01-15 17:00:14+00', 'public', 'hidden', 'Unsafe', 0, 0, '2027-01-15 17:00:14+00'),
	('1f4dfd0f-cb00-468c-8aa1-eb30f6927e2e', '7f8002c1-d295-4fcd-9324-198eedb042a8', 'Suspended kiosk', 'viewpoint', 43.77175836887294, 11.2558, 1739573604001633, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', 'badbcda1-0cf6-46fa-9b54-e99482f5829e', '2027-01-15 17:00:15+00', 'public', 'hidden', 'The account is suspended.', 0, 0, '2027-01-15 17:00:15+00'),
	('fddecb2c-7d20-487a-af8f-1676ce3ecc4f', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'Museo dell''Opera 美術館', 'other', 43.77013959221823, 11.2558, 1739573961994089, '14848_15399', 3176959, 'Florence', 'Europe/Rome', '2027-01-11', 'cc7d9af3-370a-4c8b-960e-d095ebfd70a1', '2027-01-15 17:00:11+00', 'public', 'active', NULL, 1, 0, '2027-01-15 17:00:11+00'),
	('e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '', 'viewpoint', 0, 0, 0, '', 0, '', 'UTC', '2027-01-11', NULL, '2027-01-15 17:00:13+00', 'public', 'deleted', NULL, 0, 0, '2027-01-15 17:00:13+00');
INSERT INTO checkins (id, user_id, place_id, source, lat, lng, distance_m, photo_key, local_date, is_shared_with_friends, created_at) VALUES
	('221e3052-64ed-4e8d-ae5e-c3aa343cb96e', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '916f9c41-6833-4520-a913-c04298ef0547', 'live', 43.7696, 11.2558, 0, '6f087d11-3273-4151-98c5-f3d2e6dca407', '2027-01-15', true, '2027-01-15 17:00:22+00'),
	('4bb29d94-9237-41fa-837d-45ec8bbeaa6e', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '9e273d01-bc7c-4d01-9a74-a63c225c28f0', 'gallery', 38.716300000000004, -9.1316, 0, 'deecd4ee-8e07-4dff-8006-7535047890db', '2027-01-15', false, '2027-01-15 17:00:23+00');
INSERT INTO dirty_map_cells (id, cell) VALUES
	(14, 1658987009),
	(15, 1658987009);
INSERT INTO file_deletions (photo_key, due_at) VALUES
	('2decae69-8ed9-4d20-be6a-e51633da4067', NULL);
INSERT INTO follows (follower_id, followee_id, created_at) VALUES
	('d31402e0-82b1-469a-9c35-6266ddc13563', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:01+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:02+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-15 17:00:03+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:04+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-15 17:00:05+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:06+00'),
	('6bed0d00-315d-4026-8dcf-c69a90b96942', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:07+00');
INSERT INTO lists (id, owner_id, name, created_at, updated_at) VALUES
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice', '2027-01-15 17:00:08+00', '2027-01-15 17:00:17+00'),
	('f1d3f32f-2564-486f-8d78-be0f939199ed', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob', '2027-01-15 17:00:09+00', '2027-01-15 17:00:18+00');
INSERT INTO list_members (list_id, user_id, joined_at) VALUES
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:08+00'),
	('f1d3f32f-2564-486f-8d78-be0f939199ed', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:09+00'),
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:16+00'),
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-15 17:00:17+00'),
	('f1d3f32f-2564-486f-8d78-be0f939199ed', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:18+00');
INSERT INTO list_places (list_id, place_id, added_by_id, created_at) VALUES
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', '916f9c41-6833-4520-a913-c04298ef0547', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:08+00'),
	('f1d3f32f-2564-486f-8d78-be0f939199ed', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:09+00');
INSERT INTO list_votes (list_id, place_id, user_id) VALUES
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', '916f9c41-6833-4520-a913-c04298ef0547', 'e596c48d-b44b-458d-9d7c-afb62d5577cc'),
	('7fbadcb5-c046-4c8a-b24f-8637c64de5f3', '916f9c41-6833-4520-a913-c04298ef0547', '053cbf0a-5403-4743-a56c-00af4ea22c6b'),
	('f1d3f32f-2564-486f-8d78-be0f939199ed', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'd31402e0-82b1-469a-9c35-6266ddc13563');
INSERT INTO loves (user_id, place_id, created_at) VALUES
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '916f9c41-6833-4520-a913-c04298ef0547', '2027-01-15 17:00:16+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', '916f9c41-6833-4520-a913-c04298ef0547', '2027-01-15 17:00:17+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', '2027-01-15 17:00:18+00'),
	('ed741184-d77a-411a-8f9f-a1aa8ea20682', '916f9c41-6833-4520-a913-c04298ef0547', '2027-01-15 17:00:19+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f', '2027-01-15 17:00:33+00');
INSERT INTO map_cells (level, cell, category, place_count, lat_sum, lng_sum, top_love_count, top_place_id) VALUES
	(16, 1028211329, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(16, 1658987009, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(16, 1658987009, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(16, 1658987009, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(15, 257052832, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(15, 414746752, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(15, 414746752, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(15, 414746752, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(14, 64263208, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(14, 103686688, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(14, 103686688, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(14, 103686688, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(13, 16065802, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(13, 25921672, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(13, 25921672, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(13, 25921672, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(12, 4016450, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(12, 6480418, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(12, 6480418, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(12, 6480418, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(11, 1004112, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(11, 1620104, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(11, 1620104, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(11, 1620104, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(10, 251028, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(10, 405026, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(10, 405026, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(10, 405026, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(9, 62757, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(9, 101256, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(9, 101256, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(9, 101256, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(8, 15689, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(8, 25314, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(8, 25314, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(8, 25314, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(7, 3922, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(7, 6328, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(7, 6328, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(7, 6328, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(6, 980, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(6, 1582, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(6, 1582, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(6, 1582, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(5, 245, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(5, 395, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(5, 395, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(5, 395, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(4, 61, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(4, 98, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(4, 98, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(4, 98, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(3, 15, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(3, 24, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(3, 24, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(3, 24, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(2, 3, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(2, 6, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(2, 6, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(2, 6, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(1, 0, 'viewpoint', 1, 38.7163, -9.1316, 0, '9e273d01-bc7c-4d01-9a74-a63c225c28f0'),
	(1, 1, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(1, 1, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(1, 1, 'viewpoint', 1, 43.77067918443647, 11.2558, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288'),
	(0, 0, 'cafe', 2, 87.5392, 22.511662268819098, 3, '916f9c41-6833-4520-a913-c04298ef0547'),
	(0, 0, 'other', 1, 43.77013959221823, 11.2558, 0, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f'),
	(0, 0, 'viewpoint', 2, 82.48697918443646, 2.1242, 0, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288');
INSERT INTO meetups (id, host_id, place_id, chat_id, title, lat, lng, time_zone, starts_at, ends_at, cancelled_at, created_at) VALUES
	('e6f3201d-2eb0-46b2-bf60-05de80f15c85', 'd31402e0-82b1-469a-9c35-6266ddc13563', '916f9c41-6833-4520-a913-c04298ef0547', 'cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 'Alice', 43.7696, 11.2558, 'Europe/Rome', '2027-01-16 17:00:08+00', '2027-01-16 19:00:08+00', NULL, '2027-01-15 17:00:08+00'),
	('a71dd376-b2e2-4037-b319-a8e64373ccec', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'd56cf91c-d490-45b8-88c1-c987626e9c68', 'Bob', 43.7696, 11.255862268819097, 'Europe/Rome', '2027-01-16 17:00:09+00', '2027-01-16 19:00:09+00', NULL, '2027-01-15 17:00:09+00');
INSERT INTO meetup_removals (meetup_id, user_id) VALUES
	('e6f3201d-2eb0-46b2-bf60-05de80f15c85', '6bed0d00-315d-4026-8dcf-c69a90b96942');
INSERT INTO messages (id, chat_id, sequence, sender_id, client_message_id, kind, text, place_id, hidden_reason, sent_at) VALUES
	('e314942a-3b5c-4fec-ad03-eb991d9211c1', 'cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 1, 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '56b7963e-352a-4501-b4be-4d6272da7c66', 'text', 'Bob', NULL, NULL, '2027-01-15 17:00:16+00'),
	('1a5ebb7b-9019-429d-88ae-c05d4d6e28a2', 'cadb2b06-3da5-4d53-b64f-5cda0cf65b4d', 2, '053cbf0a-5403-4743-a56c-00af4ea22c6b', '6e7f2252-4433-4a28-9d2c-2e2a85751489', 'text', 'Carol', NULL, NULL, '2027-01-15 17:00:17+00'),
	('9d84c348-d1ca-458d-ab03-522992a24a0b', 'd56cf91c-d490-45b8-88c1-c987626e9c68', 1, 'd31402e0-82b1-469a-9c35-6266ddc13563', 'fc175947-c8a2-4d26-9e81-485d22dd522c', 'text', 'Alice', NULL, NULL, '2027-01-15 17:00:18+00'),
	('938aaeee-1e99-42f5-9a3b-cccde84bc790', '8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 1, 'd31402e0-82b1-469a-9c35-6266ddc13563', '73db4582-b002-4ab1-b5db-c17b5524c052', 'text', 'Ciao!
It''s 100% worth it 🌅', NULL, NULL, '2027-01-15 17:00:25+00'),
	('048a05ac-e02d-408a-9a1d-0caa9addef5f', '8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 2, 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '524e87ff-4fb8-4acf-88df-9e7e953ad161', 'text', 'On my way', NULL, NULL, '2027-01-15 17:00:26+00'),
	('d2f540ca-4b80-4457-976b-3cfa886a80e0', '8aa0b691-e15b-46c3-b91b-2c7d91ed75ac', 3, 'd31402e0-82b1-469a-9c35-6266ddc13563', '2eef0d2f-a220-4d99-829f-f81e07e918a9', 'place', NULL, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f', NULL, '2027-01-15 17:00:27+00'),
	('62293061-2604-489e-b905-6a55afc69329', '8fd6bbaf-9851-4594-8e65-52eecba40518', 1, '6bed0d00-315d-4026-8dcf-c69a90b96942', '8579fa50-66af-432e-954a-22c0f3a7b60c', 'text', 'Hello from a stranger', NULL, NULL, '2027-01-15 17:00:28+00');
INSERT INTO notes (id, place_id, user_id, text, is_initial, hidden_reason, created_at) VALUES
	('ed35e01a-505f-4895-9754-134fc6400949', '916f9c41-6833-4520-a913-c04298ef0547', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice note', false, NULL, '2027-01-15 17:00:08+00'),
	('765fcb22-cb1b-4f8b-8efa-b274c76c8066', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob note', false, NULL, '2027-01-15 17:00:09+00'),
	('65e14b63-6f5f-49d0-adcd-fe7a7d1d9a35', '0eff3c67-74bd-48a4-9a67-0d8bbbd297c8', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Private note', false, NULL, '2027-01-15 17:00:10+00'),
	('bc809384-821b-44c7-af4b-dd907768ca06', '916f9c41-6833-4520-a913-c04298ef0547', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob', false, NULL, '2027-01-15 17:00:16+00'),
	('b6a23152-4a14-44b8-8a26-54b2133a4d02', '916f9c41-6833-4520-a913-c04298ef0547', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'Carol', false, NULL, '2027-01-15 17:00:17+00'),
	('6724aba5-00ff-4f39-8b62-88c50501188f', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice', false, NULL, '2027-01-15 17:00:18+00');
INSERT INTO notifications (id, user_id, type, deduplication_key, actor_id, place_id, area_id, is_read, created_at, push_due_at) VALUES
	('d26495f5-13fa-4f23-acfb-816c6efaade1', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'trending', '916f9c41-6833-4520-a913-c04298ef0547', NULL, '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:30+00', '2027-01-22 17:00:30+00'),
	('c660f345-1f24-406a-8ea1-dde2a20ac381', '6bed0d00-315d-4026-8dcf-c69a90b96942', 'trending', '916f9c41-6833-4520-a913-c04298ef0547', NULL, '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:30+00', NULL),
	('17e414da-7e15-4653-8e46-e31a6f8a032f', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'profile_view', 'e596c48d-b44b-458d-9d7c-afb62d5577cc:2027-01-15', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', NULL, NULL, false, '2027-01-15 17:00:16+00', '2027-01-22 17:00:30+00'),
	('c4f28c6e-f57a-42a9-ac96-fb7356b6fcf5', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'profile_view', '053cbf0a-5403-4743-a56c-00af4ea22c6b:2027-01-15', '053cbf0a-5403-4743-a56c-00af4ea22c6b', NULL, NULL, false, '2027-01-15 17:00:17+00', '2027-01-22 17:00:30+00'),
	('768b355a-2027-4ba0-8fa9-54e90273913c', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'saved_your_place', '3b70ac1a-c308-415b-8e4d-1561b872c2bc:d31402e0-82b1-469a-9c35-6266ddc13563', 'd31402e0-82b1-469a-9c35-6266ddc13563', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', NULL, false, '2027-01-15 17:00:18+00', NULL),
	('3459aece-27d8-48af-abc8-58a4facbc831', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'saved_your_place', '3b70ac1a-c308-415b-8e4d-1561b872c2bc:6bed0d00-315d-4026-8dcf-c69a90b96942', '6bed0d00-315d-4026-8dcf-c69a90b96942', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', NULL, false, '2027-01-15 17:00:33+00', '2027-01-15 17:00:33+00'),
	('ec43c265-b8d6-4be0-ae6e-2d94a02c1e62', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'area_taken', '14848_15399:2027-01-15T17:00:33+00:00', 'd31402e0-82b1-469a-9c35-6266ddc13563', NULL, '14848_15399', false, '2027-01-15 17:00:33+00', '2027-01-15 17:00:33+00'),
	('66b997c2-52d3-4ada-b832-6dd05f52ff1c', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'profile_view', 'd31402e0-82b1-469a-9c35-6266ddc13563:2027-01-15', 'd31402e0-82b1-469a-9c35-6266ddc13563', NULL, NULL, false, '2027-01-15 17:00:18+00', NULL),
	('bee6588e-48c9-44db-a40c-f9258514dffc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'note_reaction', '765fcb22-cb1b-4f8b-8efa-b274c76c8066:d31402e0-82b1-469a-9c35-6266ddc13563', 'd31402e0-82b1-469a-9c35-6266ddc13563', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', NULL, false, '2027-01-15 17:00:18+00', NULL),
	('91ceb74c-0dc2-4ec4-b815-987884c82358', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'saved_your_place', 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f:e596c48d-b44b-458d-9d7c-afb62d5577cc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f', NULL, false, '2027-01-15 17:00:20+00', '2027-01-18 17:00:30+00'),
	('7c67fd72-ff5c-4f32-823b-3fb53790b25d', '6bed0d00-315d-4026-8dcf-c69a90b96942', 'weekend', '2027-01-15', NULL, '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:30+00', NULL),
	('695a028f-b9be-459e-b45b-fb0bb721aa98', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'note_reaction', 'ed35e01a-505f-4895-9754-134fc6400949:e596c48d-b44b-458d-9d7c-afb62d5577cc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:16+00', NULL),
	('b7968190-42a0-44c9-98b1-fef28093409c', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'note_reaction', 'ed35e01a-505f-4895-9754-134fc6400949:053cbf0a-5403-4743-a56c-00af4ea22c6b', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:17+00', NULL),
	('80372309-efd7-4fde-a95d-3861bec8faf5', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'saved_your_place', '916f9c41-6833-4520-a913-c04298ef0547:e596c48d-b44b-458d-9d7c-afb62d5577cc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:16+00', NULL),
	('475c8f1f-13df-41cf-a84a-49a27d326390', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'saved_your_place', '916f9c41-6833-4520-a913-c04298ef0547:053cbf0a-5403-4743-a56c-00af4ea22c6b', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '916f9c41-6833-4520-a913-c04298ef0547', NULL, false, '2027-01-15 17:00:17+00', NULL);
INSERT INTO place_search_entries (place_id, normalized_title, lexemes) VALUES
	('916f9c41-6833-4520-a913-c04298ef0547', 'alice cafe', '''=e5038981'' ''@11.18b888'' ''@14.62e2220'' ''@8.62e2'' ''a'' ''al'' ''ali'' ''alic'' ''alice'' ''c'' ''ca'' ''caf'' ''cafe'' ''~afe'' ''~aice'' ''~alce'' ''~alic'' ''~alie'' ''~cae'' ''~caf'' ''~cfe'' ''~lice'''),
	('3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'bob cafe', '''=601665fa'' ''@11.18b888'' ''@14.62e2220'' ''@8.62e2'' ''b'' ''bo'' ''bob'' ''c'' ''ca'' ''caf'' ''cafe'' ''~afe'' ''~cae'' ''~caf'' ''~cfe'''),
	('fddecb2c-7d20-487a-af8f-1676ce3ecc4f', 'museo dellopera 美術館', '''=7a597ebc'' ''@11.18b888'' ''@14.62e2220'' ''@8.62e2'' ''d'' ''de'' ''del'' ''dell'' ''dello'' ''dellop'' ''dellope'' ''delloper'' ''dellopera'' ''m'' ''mu'' ''mus'' ''muse'' ''museo'' ''~delloera'' ''~dellopea'' ''~delloper'' ''~dellopra'' ''~dellpera'' ''~delopera'' ''~dllopera'' ''~ellopera'' ''~mseo'' ''~mueo'' ''~muse'' ''~muso'' ''~useo'' ''美'' ''美術'' ''術'' ''術館'' ''館'''),
	('9e273d01-bc7c-4d01-9a74-a63c225c28f0', 'miradouro da graca', '''=6ffb3b54'' ''@11.f5250'' ''@14.3d49428'' ''@8.3d49'' ''d'' ''da'' ''g'' ''gr'' ''gra'' ''grac'' ''graca'' ''m'' ''mi'' ''mir'' ''mira'' ''mirad'' ''mirado'' ''miradou'' ''miradour'' ''miradouro'' ''~gaca'' ''~graa'' ''~grac'' ''~grca'' ''~iradouro'' ''~miadouro'' ''~miradoro'' ''~miradouo'' ''~miradour'' ''~miraduro'' ''~miraouro'' ''~mirdouro'' ''~mradouro'' ''~raca''');
INSERT INTO plans (id, user_id, request, city_name, excluded_categories, fingerprint, created_at) VALUES
	('af711eae-adf2-4506-95d1-62e27df9c6a2', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '1 day', 'Florence', '{}', '25f39902668fdc561dbb68b31c13d1a678f8bcae9dfe8d6cc29dd065c374d826', '2027-01-15 17:00:31+00');
INSERT INTO plan_stops (id, plan_id, day_position, "position", place_id, stay_min) VALUES
	('34fed3db-9cf0-49ea-9f10-03492cff9ce1', 'af711eae-adf2-4506-95d1-62e27df9c6a2', 0, 0, '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 45),
	('ee2a1828-7fd1-4aa3-836c-ffc9cf873332', 'af711eae-adf2-4506-95d1-62e27df9c6a2', 0, 1, '916f9c41-6833-4520-a913-c04298ef0547', 45),
	('d5019770-11c2-4b32-9970-69d0ec5d809e', 'af711eae-adf2-4506-95d1-62e27df9c6a2', 0, 2, 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f', 45),
	('d99d7957-08cf-43f0-9bbc-4c6d9fa4f83d', 'af711eae-adf2-4506-95d1-62e27df9c6a2', 0, 3, 'e58aa9d5-0cb3-4d09-95d7-bc6f0fb90288', 45);
INSERT INTO profile_views (viewed_id, local_date, viewer_id, created_at) VALUES
	('d31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15 17:00:16+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-15 17:00:17+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-15', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-15 17:00:18+00');
INSERT INTO purchases (store, purchase_key, user_id, is_sandbox, created_at) VALUES
	('google', 'carol-purchase', '053cbf0a-5403-4743-a56c-00af4ea22c6b', false, '2027-01-15 17:00:30+00');
INSERT INTO push_deliveries (notification_id, user_id, type, event_count, is_confirmed, counted_at) VALUES
	('910100bc-f30b-47cd-b082-6788c2e26af6', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'area_taken', 1, true, '2027-01-15 17:00:30+00'),
	('bee6588e-48c9-44db-a40c-f9258514dffc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'note_reaction', 1, true, '2027-01-15 17:00:30+00'),
	('7c67fd72-ff5c-4f32-823b-3fb53790b25d', '6bed0d00-315d-4026-8dcf-c69a90b96942', 'weekend', 1, true, '2027-01-15 17:00:30+00'),
	('c660f345-1f24-406a-8ea1-dde2a20ac381', '6bed0d00-315d-4026-8dcf-c69a90b96942', 'trending', 1, true, '2027-01-15 17:00:30+00'),
	('b7968190-42a0-44c9-98b1-fef28093409c', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'note_reaction', 2, true, '2027-01-15 17:00:30+00'),
	('475c8f1f-13df-41cf-a84a-49a27d326390', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'saved_your_place', 2, true, '2027-01-15 17:00:30+00'),
	('768b355a-2027-4ba0-8fa9-54e90273913c', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'saved_your_place', 1, true, '2027-01-15 17:00:30+00');
INSERT INTO ranking_scores (user_id, kind, city_id, score, reached_at) VALUES
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'city', 2267057, 10, '2027-01-15 17:00:12+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'city', 3176959, 11, '2027-01-15 17:00:18+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', 'city', 3176959, 13, '2027-01-15 17:00:19+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'places', 0, 2, '2027-01-15 17:00:23+00'),
	('ed741184-d77a-411a-8f9f-a1aa8ea20682', 'city', 3176959, 0, '2027-01-15 17:00:30+00'),
	('7f8002c1-d295-4fcd-9324-198eedb042a8', 'city', 3176959, 0, '2027-01-15 17:00:30+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'city', 3176959, 11, '2027-01-15 17:00:33+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', 'areas', 0, 1, '2027-01-15 17:00:33+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', 'areas', 0, 1, '2027-01-15 17:00:33+00');
INSERT INTO rate_limit_counters (key, hit_count, expires_at) VALUES
	('2a7f5bb957129894681c6d9e90397d3a838764042ef44a843e547a5f82d0b2f9', 6, '2027-01-15 17:01:07+00'),
	('b69a69da9917a563abb9ad71887fb751752e585a8cf7fbd829c5ab5bad7e3ef4', 20, '2027-01-15 17:01:04+00'),
	('be7d39972afa181e49ea9b0f710f569cf3e416c583605cdacecc3603f685f3ac', 35, '2027-01-15 17:01:02+00'),
	('9fcceb9921dc399220354393d43490e9976d596e77328816220fd5d49a602b08', 5, '2027-01-15 18:00:09+00'),
	('3066b057d7fc0e8ee8a0c8fa2323d5d5edf86146b8a663f19e5afa3543dce1da', 1, '2027-01-16 17:00:08+00'),
	('de228832d5071398ab072f0e7d5607600476d045e464a60082f34400e7640008', 1, '2027-01-15 18:00:33+00'),
	('636af31e9c999bef388949d8071aed8f78fac737889d5db57bde0638fac3d5eb', 1, '2027-01-15 17:01:03+00'),
	('f65527e4eba933cf851a9787c8b98df6890814027dfb0c25f231c603d6d34886', 1, '2027-01-15 18:00:33+00'),
	('db241a9e6fd291e0411f2c5836dba93457f91f432d41d6ddbb4f01adde72714a', 1, '2027-01-15 17:01:17+00'),
	('36ca60bf271277a154432cabd3e0384b66a217d5cae4886e9f77dea38619479c', 1, '2027-01-16 17:00:09+00'),
	('def6f9eeb65a849b289ee1a2efe0551995a0f535814dde0853d9d079da890fed', 3, '2027-01-15 18:00:08+00'),
	('1dee53161d8270722a4d755bfb192466b86f2b6ac6cf62da38ef9ff799e837de', 3, '2027-01-15 17:01:14+00'),
	('1ffc8dbd279f5bca4bc7f272fc3deb69081e44debafe6e6a7550b55d9a3ab49e', 3, '2027-01-15 18:00:11+00'),
	('96f93e35cc198847560cba0b25f5d282b2f0d24f4ffa35b1b626ef78ab84378f', 3, '2027-01-16 17:00:11+00'),
	('b4b92f2841908e9f38b130bc683b150fe2cd0afb398931d774cf8443f315a4a5', 1, '2027-01-15 18:00:14+00'),
	('a5c730be56a5caf5992b71614db5687d296580921aa9507bfea3e2dec668d32a', 1, '2027-01-16 17:00:14+00'),
	('3b0080585ad788f9ed3e26e68d7e67fb3a45dfb23ce49218b29aa06431fd7727', 1, '2027-01-15 18:00:15+00'),
	('95bdc4a26fc2bf3923b52359d817ca4904fdb931a6b290ba410eec388c249f65', 2, '2027-01-15 17:01:15+00'),
	('ed176e5fa9e3e774f984fc7e9a6b89011d399791179e4efb095d34cc2a51c050', 1, '2027-01-16 17:00:15+00'),
	('2d23d167881e71a8a877a2183ecff58e3ae1f52963b724c6adc15ff1d9e85acf', 2, '2027-01-15 17:01:16+00'),
	('0e871e62caee1a80ad89a63d7aa4fd446993088f9d1a636053cbdd01cd995909', 3, '2027-01-15 17:01:18+00'),
	('eb2faa8f897c2237ff17f851611b0329a40d50dd9a3615f4d48efed5ee023c2d', 1, '2027-01-15 17:01:28+00'),
	('92145c72da3ee25e17cc957a56d607a3697df7a779387a5312edd015be4c0638', 34, '2027-01-15 17:01:01+00'),
	('653151d1cd98a48d69c47f556fb4f2c9f952b46383b78473350933bf9449847c', 1, '2027-01-15 18:00:30+00');
INSERT INTO reactions (note_id, user_id, emoji) VALUES
	('ed35e01a-505f-4895-9754-134fc6400949', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '👍'),
	('ed35e01a-505f-4895-9754-134fc6400949', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '👍'),
	('765fcb22-cb1b-4f8b-8efa-b274c76c8066', 'd31402e0-82b1-469a-9c35-6266ddc13563', '👍');
INSERT INTO reports (id, reporter_id, author_id, target_type, target_id, excerpt, reason, comment, created_at, resolved_at) VALUES
	('db31032b-36d5-4400-8397-3850087bfc16', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', 'user', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', 'mallory', 'harassment', 'Rude', '2027-01-15 17:00:30+00', NULL),
	('c0e2234a-47c1-4e72-9e6e-778e9551bb5e', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', 'place', 'e34373c9-74eb-4d82-8308-787ac6bc767f', 'Hidden rooftop', 'dangerous', NULL, '2027-01-15 17:00:30+00', '2027-01-15 17:00:30+00');
INSERT INTO saves (user_id, place_id, kind, created_at) VALUES
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', '916f9c41-6833-4520-a913-c04298ef0547', 'saved', '2027-01-15 17:00:17+00'),
	('d31402e0-82b1-469a-9c35-6266ddc13563', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'saved', '2027-01-15 17:00:18+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', 'fddecb2c-7d20-487a-af8f-1676ce3ecc4f', 'saved', '2027-01-15 17:00:20+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '916f9c41-6833-4520-a913-c04298ef0547', 'been', '2027-01-15 17:00:16+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '9e273d01-bc7c-4d01-9a74-a63c225c28f0', 'been', '2027-01-15 17:00:23+00'),
	('6bed0d00-315d-4026-8dcf-c69a90b96942', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'saved', '2027-01-15 17:00:33+00');
INSERT INTO sign_in_codes (email, code_hash, attempt_count, expires_at) VALUES
	('dave@example.com', '$argon2id$v=19$m=19456,t=2,p=1$dMWM57aJAIgj6wQzqMaSUQ$4blcU5CJxS5iFCDFhPM2IMDhlEBVIARYx9BPNuGxEDo', 0, '2027-01-15 17:10:33+00');
INSERT INTO songs (id, place_id, added_by_id, title, artist, preview_url, hidden_reason, created_at) VALUES
	('6967e377-5dc5-4529-b75d-e95328636d03', '916f9c41-6833-4520-a913-c04298ef0547', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice', 'Alice', NULL, NULL, '2027-01-15 17:00:08+00'),
	('4ebc8c4d-b4ae-4111-8328-c9540e43672e', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob', 'Bob', NULL, NULL, '2027-01-15 17:00:09+00'),
	('d8109bfe-e9ed-401d-a5bb-1a6564e59d3f', '0eff3c67-74bd-48a4-9a67-0d8bbbd297c8', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Private', 'Private', NULL, NULL, '2027-01-15 17:00:10+00'),
	('ba0e5b2d-1b1b-4d7b-933d-006b9e0fea09', '916f9c41-6833-4520-a913-c04298ef0547', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', 'Bob', 'Bob', NULL, NULL, '2027-01-15 17:00:16+00'),
	('17183918-43a8-4d3f-b966-c345e1c88f3c', '916f9c41-6833-4520-a913-c04298ef0547', '053cbf0a-5403-4743-a56c-00af4ea22c6b', 'Carol', 'Carol', NULL, NULL, '2027-01-15 17:00:17+00'),
	('ea992509-7fa0-4078-8cc1-fab85b9b997c', '3b70ac1a-c308-415b-8e4d-1561b872c2bc', 'd31402e0-82b1-469a-9c35-6266ddc13563', 'Alice', 'Alice', NULL, NULL, '2027-01-15 17:00:18+00');
INSERT INTO song_hearts (song_id, user_id) VALUES
	('6967e377-5dc5-4529-b75d-e95328636d03', 'e596c48d-b44b-458d-9d7c-afb62d5577cc'),
	('6967e377-5dc5-4529-b75d-e95328636d03', '053cbf0a-5403-4743-a56c-00af4ea22c6b'),
	('4ebc8c4d-b4ae-4111-8328-c9540e43672e', 'd31402e0-82b1-469a-9c35-6266ddc13563');
INSERT INTO trending_places (place_id, detected_at) VALUES
	('916f9c41-6833-4520-a913-c04298ef0547', '2027-01-15 17:00:30+00');
INSERT INTO user_sessions (id, user_id, expires_at) VALUES
	('6a6a6c1a-f794-4998-8ad7-f692cbde2e7d', 'd31402e0-82b1-469a-9c35-6266ddc13563', '2028-01-15 17:00:00+00'),
	('6b072617-f43e-416d-bf1e-ba52610abd45', 'e596c48d-b44b-458d-9d7c-afb62d5577cc', '2028-01-15 17:00:00+00'),
	('5fc0be64-9e8b-4ed0-9031-049263fa5984', '053cbf0a-5403-4743-a56c-00af4ea22c6b', '2028-01-15 17:00:00+00'),
	('d3394378-da24-484a-aaf5-6e3388fff422', '6bed0d00-315d-4026-8dcf-c69a90b96942', '2028-01-15 17:00:00+00'),
	('fd033459-d5ab-4460-8dbb-538fb76e86e9', 'ed741184-d77a-411a-8f9f-a1aa8ea20682', '2028-01-15 17:00:00+00');
INSERT INTO weekend_batches (friday, time_zone, lat, lng, is_processed) VALUES
	('2027-01-15', 'Europe/Rome', 43.77, 11.26, true);
INSERT INTO weekly_stats (user_id, week_start, places_shared, reached_at) VALUES
	('d31402e0-82b1-469a-9c35-6266ddc13563', '2027-01-11', 1, '2027-01-15 17:00:08+00'),
	('e596c48d-b44b-458d-9d7c-afb62d5577cc', '2027-01-11', 1, '2027-01-15 17:00:09+00'),
	('053cbf0a-5403-4743-a56c-00af4ea22c6b', '2027-01-11', 2, '2027-01-15 17:00:12+00');
SELECT pg_catalog.setval('public.dirty_map_cells_id_seq', 15, true);
