INSERT INTO `addresses` (`id`, `place_ref`, `city_id`, `district_id`, `kind`, `name`, `name_uz`, `name_ru`, `name_en`, `alt_names`, `lat`, `lng`) VALUES
('37aa1854-60ab-4fe5-ab1c-225f19c9500e','02ab433f1299198c2d335745b4cd486c6ec281b357b09529cc79dab88b98f9c2','tashkent',NULL,'street','Sinovchilar koʻchasi',NULL,NULL,NULL,'[]',41.3,69.25);
INSERT INTO `cities` (`id`, `name_uz`, `name_ru`, `name_en`, `lat`, `lng`, `service_radius_km`, `time_zone`, `is_enabled`, `address_version`) VALUES
('tashkent','Toshkent','Ташкент','Tashkent',41.312,69.279,55,'Asia/Tashkent',1,1);
INSERT INTO `description_translations` (`worker_id`, `lang`, `text`, `source_hash`, `updated_at`) VALUES
('0fba7fe5-29f8-4424-99dc-3b6c939823db','uz','Quvur va kranlarni almashtiraman.','37323b0cf4d53261eab04e0fdc9f63441b598de6e232b2d928d490ada663bc50','2027-02-08 07:00:00.000'),
('0fba7fe5-29f8-4424-99dc-3b6c939823db','en','I fix leaks and replace pipes.','37323b0cf4d53261eab04e0fdc9f63441b598de6e232b2d928d490ada663bc50','2027-02-08 07:00:00.000');
INSERT INTO `hides` (`user_id`, `target_type`, `target_id`, `created_at`) VALUES
('7226c52a-4096-4d42-a3f3-78118793a1ca','worker','c5240f5e-5092-4b77-8317-2fe8f653e638','2027-02-08 07:15:00.000');
INSERT INTO `moderation_decisions` (`sequence_number`, `id`, `moderator_id`, `target_type`, `target_id`, `action`, `created_at`, `undone_by`, `undone_at`) VALUES
(1,'5b918911-687b-4b32-8cc2-2e373128d616','3f755c69-e7b7-4465-9b89-e9ed8ba4ac3b','review','e50b91f4-1792-42f7-985e-7a5fe77ddd82','remove_review','2027-02-08 07:11:00.000',NULL,NULL),
(2,'5a3493b5-d590-44af-958d-21e4fc812109','3f755c69-e7b7-4465-9b89-e9ed8ba4ac3b','worker','40d39a23-0e38-4d90-9d6e-d4ccd06166a3','suspend_profile','2027-02-08 07:12:00.000',NULL,NULL),
(3,'647f1604-8a3f-4066-8e51-260b7e17fc71','3f755c69-e7b7-4465-9b89-e9ed8ba4ac3b','shop','9bb03b8a-3f5e-4a2e-8b33-c3a1acc3f4b0','hide_shop','2027-02-08 07:13:00.000',NULL,NULL);
INSERT INTO `opening_intervals` (`hours_key`, `start_minute`, `end_minute`) VALUES
('e1c8f3e4ca78d23b89cee9f8',540,1140),
('e1c8f3e4ca78d23b89cee9f8',1980,2580),
('e1c8f3e4ca78d23b89cee9f8',3420,4020),
('e1c8f3e4ca78d23b89cee9f8',4860,5460),
('e1c8f3e4ca78d23b89cee9f8',6300,6900),
('e1c8f3e4ca78d23b89cee9f8',7740,8340),
('e1c8f3e4ca78d23b89cee9f8',9180,9780);
INSERT INTO `orders` (`id`, `client_id`, `worker_id`, `trade`, `note`, `state`, `created_at`, `updated_at`, `accepted_at`, `completed_at`, `repeated_at`, `seen_at`, `reminded_at`) VALUES
('0c53c632-10eb-4232-98eb-25533a6a8510','7226c52a-4096-4d42-a3f3-78118793a1ca','40d39a23-0e38-4d90-9d6e-d4ccd06166a3','plumber','Tap leaks','cancelled','2027-02-08 07:10:00.000','2027-02-08 07:12:00.000','2027-02-08 07:10:00.000',NULL,NULL,NULL,NULL),
('6cf3b4a0-ab93-4c58-a320-699a0210efc1','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Tap leaks','reviewed','2027-02-08 07:04:00.000','2027-02-08 07:04:00.000','2027-02-08 07:04:00.000','2027-02-08 07:04:00.000',NULL,NULL,NULL),
('6ffa5d22-4adb-47b0-ba59-b08e1bc40388','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Order that is accepted','accepted','2027-02-08 07:07:00.000','2027-02-08 07:07:00.000','2027-02-08 07:07:00.000',NULL,NULL,NULL,NULL),
('ac5760eb-5317-4852-8f52-388ba413a4f3','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Order that is declined','declined','2027-02-08 07:05:00.000','2027-02-08 07:05:00.000',NULL,NULL,NULL,NULL,NULL),
('af3313a1-e826-4941-891c-361d54395413','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Order that is completed','completed','2027-02-08 07:06:00.000','2027-02-08 07:06:00.000','2027-02-08 07:06:00.000','2027-02-08 07:06:00.000',NULL,NULL,NULL),
('b385b2b4-710a-465b-a9e9-a5b8c834ab30','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Tap leaks','reviewed','2027-02-08 07:01:00.000','2027-02-08 07:01:00.000','2027-02-08 07:01:00.000','2027-02-08 07:01:00.000',NULL,NULL,NULL),
('b3a91034-01dc-4aea-93cd-2da90e655985','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Order that is cancelled','cancelled','2027-02-08 07:08:00.000','2027-02-08 07:08:00.000',NULL,NULL,NULL,NULL,NULL),
('bfcea8b1-b18e-42b9-b8a0-581379488424','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','Order that is requested','requested','2027-02-08 07:09:00.000','2027-02-08 07:09:00.000',NULL,NULL,NULL,NULL,NULL),
('c4bc0a86-7d30-4c5c-bcf3-6345fb104b99','d68ab305-3861-4b4d-98f6-d4c33b05d088','0fba7fe5-29f8-4424-99dc-3b6c939823db','plumber','','reviewed','2027-02-08 07:03:00.000','2027-02-08 07:03:00.000','2027-02-08 07:03:00.000','2027-02-08 07:03:00.000',NULL,NULL,NULL);
INSERT INTO `photos` (`id`, `owner_id`, `purpose`, `state`, `captured_at`, `created_at`) VALUES
('4c1691e04f31a02eb661b2ef65194260','7226c52a-4096-4d42-a3f3-78118793a1ca','review','withheld','2027-02-08 07:04:00.000','2027-02-08 07:04:00.000'),
('8b7ce5ff8eba0f69317ecdb5f5ccf1d0','7226c52a-4096-4d42-a3f3-78118793a1ca','review','attached','2027-02-08 07:01:00.000','2027-02-08 07:01:00.000'),
('cadf43db193ced7422d44f16412d070f','0fba7fe5-29f8-4424-99dc-3b6c939823db','profile','attached',NULL,'2027-02-08 07:00:00.000');
INSERT INTO `places` (`id`, `city_id`, `kind`, `name_uz`, `name_ru`, `name_en`, `lat`, `lng`, `osm_id`) VALUES
('bektemir','tashkent','district','Bektemir','Бектемир','Bektemir',41.224,69.334,'relation/2447560'),
('chilonzor','tashkent','district','Chilonzor','Чиланзар','Chilonzor',41.275,69.204,'relation/2441810'),
('chirchiq','tashkent','town','Chirchiq','Чирчик','Chirchiq',41.473,69.581,NULL),
('eshonguzar','tashkent','town','Eshonguzar','Эшангузар','Eshonguzar',41.251,69.152,NULL),
('gazalkent','tashkent','town','Gʻazalkent','Газалкент','Gazalkent',41.563,69.771,NULL),
('iskandar','tashkent','town','Iskandar','Искандар','Iskandar',41.562,69.712,NULL),
('keles','tashkent','town','Keles','Келес','Keles',41.403,69.207,NULL),
('mirobod','tashkent','district','Mirobod','Мирабад','Mirobod',41.286,69.284,'relation/2447634'),
('mirzo-ulugbek','tashkent','district','Mirzo Ulugʻbek','Мирзо-Улугбек','Mirzo Ulugbek',41.335,69.338,'relation/5620904'),
('nurafshon','tashkent','town','Nurafshon','Нурафшан','Nurafshon',41.043,69.358,NULL),
('olmazor','tashkent','district','Olmazor','Алмазар','Olmazor',41.353,69.225,'relation/2441651'),
('ortaovul','tashkent','town','Oʻrtaovul','Уртааул','Urtaovul',41.187,69.145,NULL),
('parkent','tashkent','town','Parkent','Паркент','Parkent',41.292,69.669,NULL),
('piskent','tashkent','town','Piskent','Пскент','Piskent',40.895,69.342,NULL),
('qibray','tashkent','town','Qibray','Кибрай','Qibray',41.387,69.464,NULL),
('salor','tashkent','town','Salor','Салар','Salor',41.375,69.351,NULL),
('sergeli','tashkent','district','Sergeli','Сергели','Sergeli',41.226,69.222,'relation/2447546'),
('shayxontohur','tashkent','district','Shayxontohur','Шайхантахур','Shaykhontohur',41.323,69.225,'relation/2439529'),
('tashkent','tashkent','city','Toshkent','Ташкент','Tashkent',41.312,69.279,NULL),
('uchtepa','tashkent','district','Uchtepa','Учтепа','Uchtepa',41.294,69.172,'relation/2434059'),
('yakkasaroy','tashkent','district','Yakkasaroy','Яккасарай','Yakkasaroy',41.283,69.25,'relation/2443769'),
('yangibozor','tashkent','town','Yangibozor','Янгибазар','Yangibozor',41.315,69.523,NULL),
('yangihayot','tashkent','district','Yangihayot','Янгихаёт','Yangihayot',41.196,69.222,'relation/12030887'),
('yangiyol','tashkent','town','Yangiyoʻl','Янгиюль','Yangiyul',41.12,69.057,NULL),
('yashnobod','tashkent','district','Yashnobod','Яшнабад','Yashnobod',41.294,69.34,'relation/1751444'),
('yunusobod','tashkent','district','Yunusobod','Юнусабад','Yunusobod',41.364,69.288,'relation/2448072'),
('zangiota','tashkent','town','Zangiota','Зангиата','Zangiota',41.202,69.162,NULL);
INSERT INTO `rate_limits` (`key`, `points`, `expire`) VALUES
('codesPerAddress:d945d7bd99030b6330a40d0dd5b3ec7db28c0d93a04892a74f73e4ed63e592d8',1,1799572621117),
('codesPerPhone:497976dacfa9c0d7836c0db4407de037718ca7d1c2927a3059ff7dbb09060d91',1,1799572621118),
('orders:7226c52a-4096-4d42-a3f3-78118793a1ca',8,1799655420908),
('profileUpdates:0fba7fe5-29f8-4424-99dc-3b6c939823db',1,1799572620845),
('profileUpdates:40d39a23-0e38-4d90-9d6e-d4ccd06166a3',1,1799572620882),
('profileUpdates:5c1e665d-1361-4600-910f-e2bddabd8c46',1,1799572620871),
('profileUpdates:c5240f5e-5092-4b77-8317-2fe8f653e638',1,1799572620894),
('reports:5c1e665d-1361-4600-910f-e2bddabd8c46',4,1799655421255),
('reports:7226c52a-4096-4d42-a3f3-78118793a1ca',1,1799655421330),
('smsBudget:all',1,1799655421119),
('uploads:0fba7fe5-29f8-4424-99dc-3b6c939823db',1,1799572620810),
('uploads:7226c52a-4096-4d42-a3f3-78118793a1ca',2,1799572620946);
INSERT INTO `reported_target_total` (`id`, `target_count`) VALUES
(1,2);
INSERT INTO `reported_targets` (`target_id`, `target_type`, `report_count`, `is_priority`, `first_reported_at`, `last_reported_at`) VALUES
('3400636b-39bb-4576-97e6-aece6836beef','shop',1,0,'2027-02-08 07:14:00.000','2027-02-08 07:14:00.000'),
('3931b4f1-f1c5-4c3d-8e44-89bd4a8b8a83','review',1,0,'2027-02-08 07:15:00.000','2027-02-08 07:15:00.000');
INSERT INTO `reports` (`id`, `reporter_id`, `target_type`, `target_id`, `reason`, `text`, `state`, `decision_id`, `created_at`) VALUES
('3b472b9f-a858-4ffe-9dd6-46b64c42e742','5c1e665d-1361-4600-910f-e2bddabd8c46','review','3931b4f1-f1c5-4c3d-8e44-89bd4a8b8a83','fake',NULL,'open',NULL,'2027-02-08 07:15:00.000'),
('40919000-dece-49df-a770-83660bad05f5','5c1e665d-1361-4600-910f-e2bddabd8c46','review','e50b91f4-1792-42f7-985e-7a5fe77ddd82','spam',NULL,'actioned','5b918911-687b-4b32-8cc2-2e373128d616','2027-02-08 07:11:00.000'),
('5818ba51-ccc7-495b-8f8a-999dde64d2d0','5c1e665d-1361-4600-910f-e2bddabd8c46','worker','40d39a23-0e38-4d90-9d6e-d4ccd06166a3','spam',NULL,'actioned','5a3493b5-d590-44af-958d-21e4fc812109','2027-02-08 07:12:00.000'),
('616d8cac-e03c-4c49-9742-654a7194c3f8','5c1e665d-1361-4600-910f-e2bddabd8c46','shop','9bb03b8a-3f5e-4a2e-8b33-c3a1acc3f4b0','spam',NULL,'actioned','647f1604-8a3f-4066-8e51-260b7e17fc71','2027-02-08 07:13:00.000'),
('91e64578-8d1e-4b82-ad05-0eb63ac734f7','7226c52a-4096-4d42-a3f3-78118793a1ca','shop','3400636b-39bb-4576-97e6-aece6836beef','wrong_info','It has moved','open',NULL,'2027-02-08 07:14:00.000');
INSERT INTO `review_replies` (`review_id`, `text`, `status`, `created_at`) VALUES
('3931b4f1-f1c5-4c3d-8e44-89bd4a8b8a83','Rahmat!','visible','2027-02-08 07:02:00.000');
INSERT INTO `reviews` (`id`, `order_id`, `author_id`, `worker_id`, `stars`, `comment`, `photo_id`, `photo_captured_at`, `status`, `created_at`) VALUES
('3931b4f1-f1c5-4c3d-8e44-89bd4a8b8a83','b385b2b4-710a-465b-a9e9-a5b8c834ab30','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db',5,'Tez va toza ishladi.','8b7ce5ff8eba0f69317ecdb5f5ccf1d0','2027-02-08 07:01:00.000','visible','2027-02-08 07:01:00.000'),
('e008a60b-6109-45bc-8123-54fb9876f9ff','c4bc0a86-7d30-4c5c-bcf3-6345fb104b99',NULL,'0fba7fe5-29f8-4424-99dc-3b6c939823db',4,'Хорошо',NULL,NULL,'visible','2027-02-08 07:03:00.000'),
('e50b91f4-1792-42f7-985e-7a5fe77ddd82','6cf3b4a0-ab93-4c58-a320-699a0210efc1','7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db',1,'Call me instead','4c1691e04f31a02eb661b2ef65194260','2027-02-08 07:04:00.000','removed','2027-02-08 07:04:00.000');
INSERT INTO `saved_workers` (`user_id`, `worker_id`, `created_at`) VALUES
('7226c52a-4096-4d42-a3f3-78118793a1ca','0fba7fe5-29f8-4424-99dc-3b6c939823db','2027-02-08 07:15:00.000');
INSERT INTO `sessions` (`token_hash`, `user_id`, `last_used_at`) VALUES
('87eba76e7f3164534045ba922e7770fb58bbd14ad732bbf5ba6f11cc56989e6e','0fba7fe5-29f8-4424-99dc-3b6c939823db','2027-02-08 07:15:00.000'),
('948fe603f61dc036b5c596dc09fe3ce3f3d30dc90f024c85f3c82db2ccab679d','7226c52a-4096-4d42-a3f3-78118793a1ca','2027-02-08 07:15:00.000'),
('cfde2ca5188afb7bdd0691c7bef887baba78b709aadde8e8c535329d5751e6fe','3f755c69-e7b7-4465-9b89-e9ed8ba4ac3b','2027-02-08 07:15:00.000');
INSERT INTO `shops` (`id`, `place_ref`, `city_id`, `name`, `alt_names`, `type`, `address`, `district_id`, `near_street`, `phone`, `lat`, `lng`, `cell_key`, `hours`, `hours_key`, `status`, `fetched_at`) VALUES
('3400636b-39bb-4576-97e6-aece6836beef','test:3400636b-39bb-4576-97e6-aece6836beef','tashkent','Rang Olami','[]','paint','Bunyodkor 21',NULL,NULL,'+998712000101',41.312,69.279,131312492790,'{\"friday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"monday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"sunday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"tuesday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"saturday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"thursday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}], \"wednesday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"19:00\"}]}','e1c8f3e4ca78d23b89cee9f8','visible','2027-02-08 07:10:00.000'),
('9bb03b8a-3f5e-4a2e-8b33-c3a1acc3f4b0','test:9bb03b8a-3f5e-4a2e-8b33-c3a1acc3f4b0','tashkent','Usta Bozor','[]','tools',NULL,NULL,NULL,NULL,41.312,69.279,131312492790,NULL,NULL,'hidden','2027-02-08 07:10:00.000');
INSERT INTO `users` (`id`, `phone`, `display_name`, `ui_lang`, `role`, `notifications_enabled`, `created_at`, `deleted_at`) VALUES
('0fba7fe5-29f8-4424-99dc-3b6c939823db','+998900000002','Bahodir Karimov','en','user',1,'2027-02-08 07:00:00.000',NULL),
('3f755c69-e7b7-4465-9b89-e9ed8ba4ac3b','+998900000006','Nodira','en','moderator',1,'2027-02-08 07:00:00.000',NULL),
('40d39a23-0e38-4d90-9d6e-d4ccd06166a3','+998900000004','Bahodir Karimov','en','user',1,'2027-02-08 07:00:00.000',NULL),
('5c1e665d-1361-4600-910f-e2bddabd8c46','+998900000003','Bahodir Karimov','en','user',1,'2027-02-08 07:00:00.000',NULL),
('7226c52a-4096-4d42-a3f3-78118793a1ca','+998900000001','Madina','en','user',1,'2027-02-08 07:00:00.000',NULL),
('c5240f5e-5092-4b77-8317-2fe8f653e638','+998900000005','Bahodir Karimov','en','user',1,'2027-02-08 07:00:00.000',NULL),
('d68ab305-3861-4b4d-98f6-d4c33b05d088',NULL,NULL,'en','user',1,'2027-02-08 07:00:00.000','2027-02-08 07:04:00.000');
INSERT INTO `worker_profiles` (`user_id`, `trades`, `description`, `description_lang`, `photo_id`, `area_lat`, `area_lng`, `area_radius_km`, `show_phone`, `working_hours`, `price_from`, `is_taking_orders`, `status`, `rating_avg`, `rating_count`, `job_photo_ids`, `created_at`, `translated_hash`, `translation_retry_at`) VALUES
('0fba7fe5-29f8-4424-99dc-3b6c939823db','[\"plumber\", \"welder\"]','Устраняю течи, меняю трубы и смесители.','ru','cadf43db193ced7422d44f16412d070f',41.312,69.279,25,1,'{\"friday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"18:00\"}], \"monday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"18:00\"}], \"sunday\": [], \"tuesday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"18:00\"}], \"saturday\": [{\"opens_at\": \"10:00\", \"closes_at\": \"14:00\"}], \"thursday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"18:00\"}], \"wednesday\": [{\"opens_at\": \"09:00\", \"closes_at\": \"18:00\"}]}',80000,1,'active',4.5,2,'[\"8b7ce5ff8eba0f69317ecdb5f5ccf1d0\"]','2027-02-08 07:00:00.000','37323b0cf4d53261eab04e0fdc9f63441b598de6e232b2d928d490ada663bc50','1970-01-01 00:00:00.000'),
('40d39a23-0e38-4d90-9d6e-d4ccd06166a3','[\"plumber\"]','I fix leaks and replace pipes and taps.','en',NULL,41.320993203637244,69.279,25,1,NULL,NULL,1,'suspended',NULL,0,'[]','2027-02-08 07:00:00.000','','1970-01-01 00:00:00.000'),
('5c1e665d-1361-4600-910f-e2bddabd8c46','[\"plumber\"]','I fix leaks and replace pipes and taps.','en',NULL,41.338979610911736,69.279,25,0,NULL,NULL,1,'active',NULL,0,'[]','2027-02-08 07:00:00.000','','1970-01-01 00:00:00.000'),
('c5240f5e-5092-4b77-8317-2fe8f653e638','[\"plumber\"]','I fix leaks and replace pipes and taps.','en',NULL,41.32998640727449,69.279,25,1,NULL,NULL,1,'active',NULL,0,'[]','2027-02-08 07:00:00.000','','1970-01-01 00:00:00.000');
INSERT INTO `worker_search_entries` (`trade`, `cell_key`, `worker_id`, `lat`, `lng`, `area_radius_km`, `rating_avg`, `rating_count`) VALUES
('plumber',131312492790,'0fba7fe5-29f8-4424-99dc-3b6c939823db',41.312,69.279,25,4.5,2),
('plumber',131322492790,'c5240f5e-5092-4b77-8317-2fe8f653e638',41.32998640727449,69.279,25,NULL,0),
('plumber',131332492790,'5c1e665d-1361-4600-910f-e2bddabd8c46',41.338979610911736,69.279,25,NULL,0),
('welder',131312492790,'0fba7fe5-29f8-4424-99dc-3b6c939823db',41.312,69.279,25,4.5,2);
INSERT INTO `worker_search_intervals` (`worker_id`, `start_minute`, `end_minute`) VALUES
('0fba7fe5-29f8-4424-99dc-3b6c939823db',540,1080),
('0fba7fe5-29f8-4424-99dc-3b6c939823db',1980,2520),
('0fba7fe5-29f8-4424-99dc-3b6c939823db',3420,3960),
('0fba7fe5-29f8-4424-99dc-3b6c939823db',4860,5400),
('0fba7fe5-29f8-4424-99dc-3b6c939823db',6300,6840),
('0fba7fe5-29f8-4424-99dc-3b6c939823db',7800,8040);
