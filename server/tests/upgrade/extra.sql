-- Rows in revision 0001's schema, for cases that release_0001/data.sql lacks.

-- The released server unlocked an account with a Sandbox receipt.
INSERT INTO purchases (store, purchase_key, user_id, is_sandbox, created_at)
SELECT 'apple', 'sandbox-purchase', id, true, created_at FROM users WHERE username = 'mallory';
UPDATE users SET is_premium = true WHERE username = 'mallory';

-- The released server took a place's city and time zone from the nearest large city.
UPDATE places SET city_id = 3107364, city_name = 'Tui', time_zone = 'Europe/Madrid'
WHERE city_name = 'Lisbon';

-- The released server kept counting a suspended account's love.
INSERT INTO loves (user_id, place_id, created_at)
SELECT users.id, places.id, places.created_at FROM users, places
WHERE username = 'sam' AND places.id = '9e273d01-bc7c-4d01-9a74-a63c225c28f0';
UPDATE places SET love_count = love_count + 1 WHERE id = '9e273d01-bc7c-4d01-9a74-a63c225c28f0';
