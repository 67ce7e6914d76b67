INSERT INTO `escrow_entries` (`id`,`event_key`,`amount_satang`,`booking_id`,`created_at`) VALUES
('18f929495533134ba3f2dfc5d6517676','booking:completed:3:qr_payment',60000,'completed','2027-02-15 02:00:00'),
('18f92949666f14f46a616c417e532aee','booking:completed:7:settlement',-60000,'completed','2027-02-16 03:00:00'),
('18f929499b9c0fdd6f5aa28faf415b86','booking:cancelled_by_staff:3:qr_payment',60000,'cancelled_by_staff','2027-02-18 03:00:00'),
('18f92949a45aeb326a9794a68f216a7b','booking:cancelled_by_staff:7:settlement',-60000,'cancelled_by_staff','2027-02-19 03:00:00'),
('18f92949a8d8223ef42132ecc19ade7c','booking:cancelled_by_staff:8:reversal',60000,'cancelled_by_staff','2027-02-19 03:00:00'),
('18f92949a94bdb2323b945761e580d98','booking:cancelled_by_staff:8:settlement',-60000,'cancelled_by_staff','2027-02-19 03:00:00'),
('18f92949b59a1e00fce8491f2de0d5c1','booking:cancelled_late:3:qr_payment',60000,'cancelled_late','2027-02-20 02:00:00'),
('18f92949ba21c66548f05649742a36dc','booking:cancelled_late:4:settlement',-60000,'cancelled_late','2027-02-20 02:00:00'),
('18f92949c5cbfe7c21995b2a3e63cbbc','booking:cancelled:3:qr_payment',60000,'cancelled','2027-02-20 02:00:00'),
('18f92949cacb7b5b5f43400e079d89ef','booking:cancelled:4:settlement',-60000,'cancelled','2027-02-20 02:00:00'),
('18f92949fcd120ffa5b6c1cb3f261aa9','booking:paid_series_1:3:qr_payment',60000,'paid_series_1','2027-02-20 02:00:00'),
('18f92949fcd5553ab02033407ffd9758','booking:paid_series_2:3:qr_payment',60000,'paid_series_2','2027-02-20 02:00:00'),
('18f92949fcd8b173d43c4c1fde60341e','booking:paid_series_3:3:qr_payment',60000,'paid_series_3','2027-02-20 02:00:00'),
('18f9294a0e6dff442fae52c2d1f282ff','booking:paid_series_1:7:settlement',-60000,'paid_series_1','2027-02-23 03:00:00'),
('18f9294a2298a5f7f545b7e7c2a028f2','booking:paid:3:qr_payment',60000,'paid','2027-02-25 02:00:00'),
('18f9294a3fa26f65aa449137b3327171','booking:teaching:3:qr_payment',60000,'teaching','2027-02-25 02:00:00'),
('18f9294a4ebc364f3dce37727f4eaf94','booking:arrived:3:qr_payment',60000,'arrived','2027-02-25 02:00:00'),
('18f9294a6595f0004d965b9825a4c862','booking:travelling:3:qr_payment',60000,'travelling','2027-02-25 02:00:00'),
('18f9294abd10bc49e4d6328d2932a5db','booking:requested:1:wallet_credit',60000,'requested','2027-02-26 01:55:00');

INSERT INTO `fee_entries` (`id`,`event_key`,`amount_satang`,`booking_id`,`created_at`) VALUES
('18f9294966723a9fa23d6e01731f005e','booking:completed:7:settlement',6000,'completed','2027-02-16 03:00:00'),
('18f929497ef37b6b7a2bb3c3457c128c','booking:completed_cash:6:settlement',6000,'completed_cash','2027-02-17 03:00:00'),
('18f929498f3e89b5297fa409480ab79b','booking:completed_reported:6:settlement',6000,'completed_reported','2027-02-18 03:00:00'),
('18f92949a45d7844bd4e556ad1d72bae','booking:cancelled_by_staff:7:settlement',6000,'cancelled_by_staff','2027-02-19 03:00:00'),
('18f92949a8da212cd9e11f6c2bec919f','booking:cancelled_by_staff:8:reversal',-6000,'cancelled_by_staff','2027-02-19 03:00:00'),
('18f92949ba253a4d5c9c55c4123a5089','booking:cancelled_late:4:settlement',3000,'cancelled_late','2027-02-20 02:00:00'),
('18f9294a0e71552a0d1dddabbd6433da','booking:paid_series_1:7:settlement',6000,'paid_series_1','2027-02-23 03:00:00');

INSERT INTO `received_transfers` (`id`,`bank_reference`,`payment_id`,`amount_satang`,`created_at`) VALUES
('18f9294954d9ab94089eab874deea1d5','18F9294952FC96258960C5883096AD72','18f92949525530edd48ddb3df0aa6018',60000,'2027-02-15 02:00:00'),
('18f9294983df84e9471530b5de35e988','KB0001','debt_payment',6000,'2027-02-17 03:00:00'),
('18f929499b4975561846946676a2570b','18F9294999714D999AFD89FEDB78D2C7','18f9294998f551d6231da35753d2b2f0',60000,'2027-02-18 03:00:00'),
('18f92949b5488ac68c65d9afa0daa552','18F92949B38C9DF5D53D84E411B58924','18f92949b3185c7aafbb3a373bccf853',60000,'2027-02-20 02:00:00'),
('18f92949c575c8354b6f465ff1a992a7','18F92949C39CFF5859F369A2DE685F89','18f92949c3075c6371ea9852e1e87a91',60000,'2027-02-20 02:00:00'),
('18f92949fc8f5bcb526ab88dc9702a56','18F92949FACEF2423D016E950E6815DC','18f92949fa40a35f078ffd663011b612',180000,'2027-02-20 02:00:00'),
('18f9294a169ba464f4fe6a1dba09a4e1','KB0002','18f92949e5264115ebea4d9e5c9cbd19',60000,'2027-02-23 03:00:00'),
('18f9294a224bcc69b4c79ce4c91cee1c','18F9294A202FB13F0AA449A6FCCEAEAE','18f9294a1fa9e3b5c68725b42608f05d',60000,'2027-02-25 02:00:00'),
('18f9294a3f4977c757abe2c3f9b67c24','18F9294A3D6EA7F8DBD30F7FDFBE2DB8','18f9294a3ca005a0bf495c2bbf83120a',60000,'2027-02-25 02:00:00'),
('18f9294a4e618efef38ac53ef069df71','18F9294A4C7BAD1A0EBCCD0A6FF3429E','18f9294a4bd7230fb289c2167eb2ca2d',60000,'2027-02-25 02:00:00'),
('18f9294a65571551b627bab0c61fe241','18F9294A63C19B7C5650DA14F0AE6E3E','18f9294a6350d8ee088d15bf09f17f84',60000,'2027-02-25 02:00:00'),
('18f9294ad0761726c473a4ac8d0d8f26','KB0003','pending_payment',50000,'2027-02-26 01:55:00');

INSERT INTO `users` (`id`,`role`,`name`,`phone`,`email`,`language`,`avatar_url`,`created_at`,`suspended_at`,`deleted_at`) VALUES
('hana','learner','Hana',NULL,'hana@example.com','en',NULL,'2027-02-15 02:00:00',NULL,NULL),
('leo','learner','Leo','+66812345678',NULL,'en',NULL,'2027-02-15 02:00:00',NULL,NULL),
('nok','admin','Nok',NULL,'nok@example.com','en',NULL,'2027-02-15 02:00:00',NULL,NULL),
('sasi','learner','Sasi',NULL,'sasi@example.com','en',NULL,'2027-02-15 02:00:00',NULL,NULL),
('tom','learner','Tom',NULL,'tom@example.com','en',NULL,'2027-02-15 02:00:00','2027-02-15 02:00:00',NULL),
('ploy','teacher','Ploy S.',NULL,'ploy@example.com','th',NULL,'2027-02-15 02:00:00',NULL,NULL),
('anan','teacher','Anan K.',NULL,'anan@example.com','en',NULL,'2027-02-15 02:00:00',NULL,NULL);

INSERT INTO `auth_sessions` (`id`,`user_id`,`expires_at`) VALUES
('18f929491c0918c13977151e4ee1660d','hana','2028-02-15 02:00:00'),
('18f929491c87ccc8175a2c2d5a48bb0f','leo','2028-02-15 02:00:00'),
('18f929491cf5b486b1f76c923b00a106','nok','2028-02-15 02:00:00'),
('18f929491d60cdfebd7017df24af5162','sasi','2028-02-15 02:00:00'),
('18f929491e83ea4ac998fecd7ca625a4','ploy','2028-02-15 02:00:00'),
('18f9294920f55e0807e8c9eb3526a2ee','anan','2028-02-15 02:00:00');

INSERT INTO `availability_rules` (`id`,`teacher_id`,`weekday`,`start_min`,`end_min`) VALUES
('18f929491ff436e37fefb404e3fe933c','ploy',0,0,1440),
('18f929491ff65b83bd7a44ede2f3fe3b','ploy',1,0,1440),
('18f929491ff7d3cd3f7083ec974ca89d','ploy',2,0,1440),
('18f929491ff93d11f4174208860ee6fe','ploy',3,0,1440),
('18f929491ffaa9a5458bcb8eb056a7fa','ploy',4,0,1440),
('18f929491ffc10dfd93abf668186eed9','ploy',5,0,1440),
('18f929491ffdae01dbcc1cefe0d23e84','ploy',6,0,1440),
('18f92949219e146c8dc52d0b10f1a819','anan',0,0,1440),
('18f9294921a22dbf96b1a44e9e182d2f','anan',1,0,1440),
('18f9294921a57782e680446ce04fba22','anan',2,0,1440),
('18f9294921aa62d99760d68657897a30','anan',3,0,1440),
('18f9294921ad4d1f51936febd41726bb','anan',4,0,1440),
('18f9294921aecbeb8f2bcc5a37b55bd5','anan',5,0,1440),
('18f9294921b028c0ce26a4abd2af2819','anan',6,0,1440);

INSERT INTO `blocks` (`blocker_id`,`blocked_id`,`created_at`) VALUES
('ploy','tom','2027-02-15 02:00:00');

INSERT INTO `bookings` (`id`,`learner_id`,`teacher_id`,`status`,`tab`,`transition_count`,`request_id`,`series_position`,`series_length`,`idempotency_key`,`input_hash`,`subject_id`,`subject`,`price_per_hour_satang`,`start_at`,`duration_min`,`learner_count`,`language`,`media_allowed`,`address`,`address_label`,`lat`,`lng`,`distance_km`,`payment_method`,`apply_wallet_credit`,`total_satang`,`wallet_applied_satang`,`qr_paid_satang`,`settled_at`,`refund_satang`,`earning_satang`,`fee_satang`,`cash_collected_satang`,`expires_at`,`remind_at`,`pending_reschedule_id`,`accepted_at`,`confirmed_at`,`cancelled_by`,`created_at`,`updated_at`,`reviewed_at`,`has_open_report`) VALUES
('completed','hana','ploy','completed','past',7,'completed',1,1,'18f929494758416fbaec4c66e75639ec','ca8d76249f64855166e2ee0d87630e506929dcf2f910d288c05fd60076929493','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-16 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,'2027-02-16 03:00:00',0,54000,6000,0,NULL,NULL,NULL,'2027-02-15 02:00:00','2027-02-15 02:00:00',NULL,'2027-02-15 02:00:00','2027-02-16 03:00:00','2027-02-16 03:00:00',0),
('completed_cash','hana','anan','completed','past',6,'completed_cash',1,1,'18f92949717ab914908f7e086f19ebbd','baa9b16453f39329ec6f6321b513bda804b53f5251105f3598a9c93c9a30c270','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-02-17 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'cash',0,60000,0,0,'2027-02-17 03:00:00',0,54000,6000,60000,NULL,NULL,NULL,'2027-02-16 03:00:00','2027-02-16 03:00:00',NULL,'2027-02-16 03:00:00','2027-02-17 03:00:00',NULL,0),
('completed_reported','leo','anan','completed','past',6,'completed_reported',1,1,'18f9294985cdb64b61e6e2ac3d4de9d6','023c4db61c9f8a29af5b9a72ace14f7c208069afedbd693b0623003e6cc3b1be','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-02-18 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'cash',0,60000,0,0,'2027-02-18 03:00:00',0,54000,6000,60000,NULL,NULL,NULL,'2027-02-17 03:00:00','2027-02-17 03:00:00',NULL,'2027-02-17 03:00:00','2027-02-18 03:00:00',NULL,1),
('cancelled_by_staff','leo','ploy','cancelled','cancelled',8,'cancelled_by_staff',1,1,'18f92949936bd60e6308dd0357ae66fb','81a3c20df028c7c5ab31a243e14a8af622245587eaa94320cc8d8bbaca7d6ac2','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-19 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,'2027-02-19 03:00:00',60000,0,0,0,NULL,NULL,NULL,'2027-02-18 03:00:00','2027-02-18 03:00:00','teacher','2027-02-18 03:00:00','2027-02-19 03:00:00',NULL,0),
('cancelled_late','hana','ploy','cancelled','cancelled',4,'cancelled_late',1,1,'18f92949ac731796feaa09cff98460ec','2e6f692be8f582dbdbcd6fd35b50fae465bc7e25aa12217b52ebbe7361470279','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-20 08:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,'2027-02-20 02:00:00',30000,27000,3000,0,NULL,NULL,NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00','learner','2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('cancelled','hana','ploy','cancelled','cancelled',4,'cancelled',1,1,'18f92949bc89de1e5b4619a7e2fccb3b','d561b43962e1ba1620e6f4843ad9375f16b90809411108f5babd5fc054447a23','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-05 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,'2027-02-20 02:00:00',60000,0,0,0,NULL,NULL,NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00','learner','2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('cancelled_request','hana','ploy','cancelled','cancelled',2,'cancelled_request',1,1,'18f92949cdb67062b278bf9affa72b51','dbaaaf9493278281a9fd4f59c05ce9daa4d09fc3eae0e7a6be2749c8905f3fa0','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-05 06:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-20 02:00:00',0,0,0,0,NULL,NULL,NULL,NULL,NULL,'learner','2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('declined','hana','ploy','declined','cancelled',2,'declined',1,1,'18f92949d54214972d25a071839b7825','d2916d7b0578d8961fe8bfdd7e8b018c34b5c1fe8a22235fce6261e240ecf8aa','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-05 09:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-20 02:00:00',0,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('expired_unanswered','hana','ploy','expired','cancelled',2,'expired_unanswered',1,1,'18f92949da5d658675053f33662650e4','b356919bdaae40ce66e4e1491f2f19a0864bff5bd811cf28784a8aabe356c805','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-06 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-23 03:00:00',0,0,0,0,NULL,NULL,NULL,NULL,NULL,NULL,'2027-02-20 02:00:00','2027-02-23 03:00:00',NULL,0),
('expired_unpaid','leo','ploy','expired','cancelled',3,'expired_unpaid',1,1,'18f92949ddd3ab5eb4ba0521834caf39','7bef167cd0d41bdf1b4abfc33093feef5aeb6b7b781792b5679391a54723a1ea','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-06 06:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-23 03:00:00',0,0,0,0,NULL,NULL,NULL,'2027-02-20 02:00:00',NULL,NULL,'2027-02-20 02:00:00','2027-02-23 03:00:00',NULL,0),
('paid_series_1','hana','ploy','completed','past',7,'paid_series_1',1,3,'18f92949f272e79f786e147d7a2378bf','3bbf71d9056dabf1b7cba17ac9752af934bfbbbee39b1fd09ac2bc019b5a89da','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-23 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,'2027-02-23 03:00:00',0,54000,6000,0,NULL,NULL,NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,'2027-02-20 02:00:00','2027-02-23 03:00:00',NULL,0),
('paid_series_2','hana','ploy','paid','upcoming',3,'paid_series_1',2,3,NULL,NULL,'18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-02 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,'2027-03-01 03:00:00',NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('paid_series_3','hana','ploy','paid','upcoming',3,'paid_series_1',3,3,NULL,NULL,'18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-09 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,'2027-03-08 03:00:00',NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,'2027-02-20 02:00:00','2027-02-20 02:00:00',NULL,0),
('paid','hana','ploy','paid','upcoming',3,'paid',1,1,'18f9294a18a7c6ed228f23c5a37cd75b','356e773ab003e877a5d886a371bc182e4061a74dbfed4505f0d514747f6c4af6','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-01 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,'2027-02-28 03:00:00','pending_proposal','2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,0),
('accepted_cash','hana','anan','accepted','upcoming',2,'accepted_cash',1,1,'18f9294a2957f52e65e604d4bf8445f0','816f82160d19dcf7ddd0b4161003cdfd201d7675d7a8fdfff4a8a98149f5ff43','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-03 09:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'cash',0,60000,0,0,NULL,0,0,0,0,NULL,'2027-03-02 09:00:00',NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,0),
('teaching','hana','ploy','teaching','upcoming',6,'teaching',1,1,'18f9294a359c7c8120d0370054f93bfd','09a73b1049a711f1ca6793b9ee1f2d184c88c277cda8d93aba0022bcea313f11','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-26 01:30:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,NULL,NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,'2027-02-25 02:00:00','2027-02-26 01:30:00',NULL,0),
('arrived','leo','anan','arrived','upcoming',5,'arrived',1,1,'18f9294a44204baf142b26e91c18548e','7990842f051f98f065aec7411053fc66865fd8ae3761640ac4ff88342433938e','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-02-26 02:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,NULL,NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,'2027-02-25 02:00:00','2027-02-26 01:30:00',NULL,0),
('travelling','leo','ploy','travelling','upcoming',4,'travelling',1,1,'18f9294a5d00348630841e96e89b3300','043766016920a31b63257fe10317911a716a9ef9044c58f2f19fb00c9bc15c55','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-02-26 03:30:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,60000,NULL,0,0,0,0,NULL,'2027-02-26 02:30:00',NULL,'2027-02-25 02:00:00','2027-02-25 02:00:00',NULL,'2027-02-25 02:00:00','2027-02-26 01:30:00',NULL,0),
('overdue_series_1','hana','anan','expired','upcoming',3,'overdue_series_1',1,2,'18f9294a696b5ff757e87d8a1ced27d0','4cfc888f90c46d31ed63d4acd8d37efd68d4ee1def68c2cc6a3079928e0504e2','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-04 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-26 00:30:00',0,0,0,0,'2027-02-27 00:00:00',NULL,NULL,'2027-02-26 00:00:00',NULL,NULL,'2027-02-26 00:00:00','2027-02-26 00:30:00',NULL,0),
('overdue_series_2','hana','anan','expired','upcoming',3,'overdue_series_1',2,2,NULL,NULL,'18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-11 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-26 00:30:00',0,0,0,0,'2027-02-27 00:00:00',NULL,NULL,'2027-02-26 00:00:00',NULL,NULL,'2027-02-26 00:00:00','2027-02-26 00:30:00',NULL,0),
('regenerated_series_1','hana','anan','expired','cancelled',3,'regenerated_series_1',1,2,'18f9294a72816d23d6629f8c957d0793','d3cf2efb6de7a5ba427f5cd7a5b041aa13777610d18a6d75fa3cf5d5161c6dce','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-07 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-26 00:30:00',0,0,0,0,NULL,NULL,NULL,'2027-02-26 00:00:00',NULL,NULL,'2027-02-26 00:00:00','2027-02-26 00:30:00',NULL,0),
('regenerated_series_2','hana','anan','expired','upcoming',5,'regenerated_series_1',2,2,NULL,NULL,'18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-14 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-26 01:30:00',0,0,0,0,'2027-02-27 00:00:00',NULL,NULL,'2027-02-26 00:00:00',NULL,NULL,'2027-02-26 00:00:00','2027-02-26 01:30:00',NULL,0),
('accepted_cash_of_leo','leo','anan','accepted','upcoming',2,'accepted_cash_of_leo',1,1,'18f9294a82bf74d2bcbda749ccdc3cbe','39ed2af427fe09e9ff7d704e47ff6fd9ce3ec6628f73d493b54392861fd9cb37','18f9294921981f071c14d8cf71ec6383','guitar',60000,'2027-03-07 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'cash',0,60000,0,0,NULL,0,0,0,0,NULL,'2027-03-06 03:00:00',NULL,'2027-02-26 00:30:00','2027-02-26 00:30:00',NULL,'2027-02-26 00:30:00','2027-02-26 00:30:00',NULL,0),
('requested','hana','ploy','requested','upcoming',1,'requested',1,1,'request-key','d425ae0df4760f46bbb6395486dc8dcfddd0d9785d66f77e3cbb35732b645c70','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-10 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',1,60000,60000,0,NULL,0,0,0,0,'2027-02-27 01:55:00',NULL,NULL,NULL,NULL,NULL,'2027-02-26 01:55:00','2027-02-26 01:55:00',NULL,0),
('requested_series_1','leo','ploy','cancelled','cancelled',2,'requested_series_1',1,3,'18f9294abf5759b28327b3b7e1662899','96a1366a039bbc7a6bc826ad206d9f336afa14dd39ed8db77c50a5689cde807e','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-11 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,'2027-02-26 01:55:00',0,0,0,0,NULL,NULL,NULL,NULL,NULL,'learner','2027-02-26 01:55:00','2027-02-26 01:55:00',NULL,0),
('requested_series_2','leo','ploy','requested','upcoming',1,'requested_series_1',2,3,NULL,NULL,'18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-18 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,NULL,0,0,0,0,'2027-02-27 01:55:00',NULL,NULL,NULL,NULL,NULL,'2027-02-26 01:55:00','2027-02-26 01:55:00',NULL,0),
('requested_series_3','leo','ploy','requested','upcoming',1,'requested_series_1',3,3,NULL,NULL,'18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-25 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,NULL,0,0,0,0,'2027-02-27 01:55:00',NULL,NULL,NULL,NULL,NULL,'2027-02-26 01:55:00','2027-02-26 01:55:00',NULL,0),
('accepted','hana','ploy','accepted','upcoming',2,'accepted',1,1,'18f9294ac6f7719762c2f264ed4f606e','0b64634b283978415d25f2e0ab85d9a2b3e46c1af03a19d61eb3aec2c45bb211','18f929491ff0be7535398d4600a6c0f7','piano',60000,'2027-03-12 03:00:00',60,1,'en',0,'Tower B, floor 12',NULL,13.745e0,100.535e0,1,'qr',0,60000,0,0,NULL,0,0,0,0,'2027-02-26 02:10:00',NULL,NULL,'2027-02-26 01:55:00',NULL,NULL,'2027-02-26 01:55:00','2027-02-26 01:55:00',NULL,0);

INSERT INTO `conversations` (`id`,`learner_id`,`teacher_id`,`external_id`) VALUES
('conversation','hana','ploy','hanaploy');

INSERT INTO `daily_earnings` (`teacher_id`,`date`,`amount_satang`) VALUES
('ploy','2027-02-16',54000),
('ploy','2027-02-19',0),
('ploy','2027-02-20',27000),
('ploy','2027-02-23',54000),
('anan','2027-02-17',54000),
('anan','2027-02-18',54000);

INSERT INTO `earning_holds` (`booking_id`,`teacher_id`,`amount_satang`,`available_at`) VALUES
('completed','ploy',54000,'2027-02-17 04:00:00'),
('cancelled_late','ploy',27000,'2027-02-21 09:00:00'),
('paid_series_1','ploy',54000,'2027-02-24 04:00:00');

INSERT INTO `favourites` (`learner_id`,`teacher_id`,`created_at`) VALUES
('hana','ploy','2027-02-15 02:00:00');

INSERT INTO `media_files` (`key`,`owner_id`,`purpose`,`kind`,`width`,`height`,`duration_seconds`,`file_name`,`created_at`,`expires_at`) VALUES
('252a16ccf510c8c92a7641e5c9bbeed3','ploy','lesson_note','photo',16,12,NULL,'photo.jpg','2027-02-16 03:00:00',NULL),
('45318664a9dbf9bb892b0538549eb794','ploy','portfolio','photo',16,12,NULL,NULL,'2027-02-15 02:00:00',NULL),
('4d7a3601f23e997934d4e4f248e478c7','ploy','portfolio','video',64,48,2.0e0,NULL,'2027-02-15 02:00:00',NULL),
('6b9683400a55b00738a223070bf272f1','sasi','document','photo',16,12,NULL,'photo.jpg','2027-02-15 02:00:00',NULL),
('dd0d60fe17b20853a8a612e4bdca3e3b','hana','chat','photo',16,12,NULL,'photo.jpg','2027-02-26 01:30:00',NULL);

INSERT INTO `notifications` (`id`,`user_id`,`other_user_id`,`kind`,`target_id`,`title`,`body`,`is_read`,`created_at`) VALUES
('18f929496c302429da6ffcaeed1b2e2c','hana','ploy','lesson_note','completed','New lesson note','Ploy S. wrote down what you covered and what to practise.',0,'2027-02-16 03:00:00'),
('18f929496f8eb2d45ad3a645d641970c','ploy','hana','new_review','completed','รีวิวใหม่','Hana รีวิวคาบเรียนของคุณ',0,'2027-02-16 03:00:00'),
('18f92949aa31645ef35279cc719c40a7','ploy',NULL,'booking_report_resolved','cancelled_by_staff','ดำเนินการเรื่องที่แจ้งแล้ว','ทีมงานตรวจสอบคาบเรียนของคุณแล้ว เปิดการจองเพื่อดูผล',0,'2027-02-19 03:00:00'),
('18f92949d81a35c5c11767e666c17762','hana','ploy','booking_declined','declined','Request declined','Ploy S. cannot teach on Fri 5 Mar at 16:00. Try another time or teacher.',0,'2027-02-20 02:00:00'),
('18f92949eb4bba43ea9b932756a7be12','ploy',NULL,'withdrawal_paid',NULL,'ถอนเงินสำเร็จ','โอนเงิน ฿200 เข้าบัญชีธนาคารของคุณแล้ว',0,'2027-02-20 02:00:00'),
('18f92949eebaac9f725d0556ff1f9c29','ploy',NULL,'withdrawal_rejected',NULL,'คำขอถอนเงินไม่ได้รับอนุมัติ','คืนเงิน ฿100 เข้ากระเป๋าเงินของคุณแล้ว แตะเพื่อดูเหตุผล',0,'2027-02-20 02:00:00'),
('18f9294a025443776a6d1df09c768f3c','ploy','leo','booking_expired','expired_unpaid','การจองหมดอายุ','คาบเรียนกับ Leo ส. 6 มี.ค. เวลา 13:00 น. ไม่ได้รับการยืนยันภายในเวลาที่กำหนด',0,'2027-02-23 03:00:00'),
('18f9294a0f08b983e897fe53fa36e6d1','hana','ploy','booking_completed','paid_series_1','Lesson finished','How was your lesson with Ploy S.? Leave a review.',0,'2027-02-23 03:00:00'),
('18f9294a270a6a8c553db38f3d12d48b','ploy','hana','reschedule_proposed','paid','มีคำขอเลื่อนเวลา','Hana ขอเลื่อนคาบเรียนเป็น จ. 1 มี.ค. เวลา 13:00 น.',0,'2027-02-25 02:00:00'),
('18f9294a2d4c62bdd2f5552427435d7c','hana','anan','booking_accepted','accepted_cash','Lesson confirmed','Anan K. accepted your lesson on Wed 3 Mar at 13:00.',0,'2027-02-25 02:00:00'),
('18f9294a335d2b77b8dd2bb14388db45','hana','anan','reschedule_accepted','accepted_cash','Lesson moved','Your lesson with Anan K. is now on Wed 3 Mar at 16:00.',0,'2027-02-25 02:00:00'),
('18f9294a3fad5a5c04c00eb81260c53f','hana','ploy','booking_paid','teaching','Payment received','Your lesson with Ploy S. on Fri 26 Feb at 08:30 is confirmed.',0,'2027-02-25 02:00:00'),
('18f9294a65a2f278822ec18208e8e793','ploy','leo','booking_paid','travelling','ได้รับการชำระเงินแล้ว','คาบเรียนกับ Leo ศ. 26 ก.พ. เวลา 10:30 น. ได้รับการยืนยันแล้ว',0,'2027-02-25 02:00:00'),
('18f9294a7cb2e2317cee231e5839e42c','ploy','leo','reminder_day','travelling','อย่าลืมคาบเรียนของคุณ','คุณมีคาบเรียนกับ Leo ศ. 26 ก.พ. เวลา 10:30 น.',0,'2027-02-26 00:30:00'),
('18f9294a7e158b2568a26ea707c186c4','hana','ploy','reminder_hour','teaching','Your lesson starts soon','Your lesson with Ploy S. starts at 08:30.',0,'2027-02-26 00:30:00'),
('18f9294a7e224aebb95be48ec2509feb','ploy','hana','reminder_hour','teaching','ใกล้ถึงเวลาเรียนแล้ว','คาบเรียนกับ Hana จะเริ่มเวลา 08:30 น.',0,'2027-02-26 00:30:00'),
('18f9294a8e33b568db6ad23768e1c9b4','hana','anan','booking_expired','regenerated_series_2','Booking expired','Your lesson with Anan K. on Sun 14 Mar at 10:00 was not confirmed in time.',0,'2027-02-26 01:30:00'),
('18f9294a95e2552d8740e1279851d9f9','hana','ploy','booking_travelling','teaching','Your teacher is on the way','Ploy S. is travelling to your 08:30 lesson.',0,'2027-02-26 01:30:00'),
('18f9294a9801c705e66df85765171549','hana','ploy','booking_arrived','teaching','Your teacher has arrived','Ploy S. is here for your lesson.',0,'2027-02-26 01:30:00'),
('18f9294a9a2a058989c2ad9051f2bd39','hana','ploy','booking_teaching','teaching','Lesson started','Enjoy your lesson with Ploy S.',0,'2027-02-26 01:30:00'),
('18f9294aa947f0cc39e4f6ba3fff8c1a','hana','ploy','message','conversation','New message','Ploy S. sent you a message.',0,'2027-02-26 01:30:00'),
('18f9294aafe374625460a7bfe557db11','ploy','hana','message','conversation','ข้อความใหม่','Hana ส่งข้อความถึงคุณ',0,'2027-02-26 01:30:00'),
('18f9294ab53e52777e949c75b826e1e9','ploy','hana','missed_call','conversation','สายที่ไม่ได้รับ','Hana โทรหาคุณ',0,'2027-02-26 01:55:00'),
('18f9294ac10a4cbee24171d1ee7b12d8','ploy','leo','series_requested','requested_series_1','มีคำขอเรียนรายสัปดาห์','Leo ขอเรียนทุกสัปดาห์ เริ่ม พฤ. 11 มี.ค. เวลา 10:00 น.',0,'2027-02-26 01:55:00'),
('18f9294ac45a841bd58e66d7fc94c9ca','ploy','leo','booking_cancelled','requested_series_1','คาบเรียนถูกยกเลิก','คาบเรียนกับ Leo พฤ. 11 มี.ค. เวลา 10:00 น. ถูกยกเลิกแล้ว',0,'2027-02-26 01:55:00'),
('18f9294ac885f776922583d1d3345435','ploy','hana','booking_requested','accepted','มีคำขอเรียนใหม่','Hana ขอจองคาบเรียน ศ. 12 มี.ค. เวลา 10:00 น.',0,'2027-02-26 01:55:00'),
('18f9294acaf48cbed5307151f1fe004a','hana','ploy','booking_payment_due','accepted','Accepted: pay to confirm','Ploy S. accepted your lesson on Fri 12 Mar at 10:00. Pay by QR to keep the time.',0,'2027-02-26 01:55:00'),
('18f9294ad0b980fac3e0c659db88c445','hana',NULL,'wallet_credit',NULL,'Money added to your wallet','฿500 was added to your wallet.',0,'2027-02-26 01:55:00');

INSERT INTO `payments` (`id`,`payer_id`,`request_id`,`reference`,`qr_payload`,`amount_satang`,`wallet_credit_satang`,`state`,`expires_at`,`created_at`) VALUES
('18f92949525530edd48ddb3df0aa6018','hana','completed','2PVUHCSGKM3Q','00020101021230550016A000000677010112011500000000000000002122PVUHCSGKM3Q53037645406600.005802TH6304D8C6',60000,0,'succeeded','2027-02-15 02:15:00','2027-02-15 02:00:00'),
('debt_payment','anan',NULL,'RJN5GA39TF8D','00020101021230550016A00000067701011201150000000000000000212RJN5GA39TF8D5303764540560.005802TH6304B3B9',6000,0,'succeeded','2027-02-17 03:15:00','2027-02-17 03:00:00'),
('18f9294998f551d6231da35753d2b2f0','leo','cancelled_by_staff','BY7TECJ3PJX2','00020101021230550016A00000067701011201150000000000000000212BY7TECJ3PJX253037645406600.005802TH6304FB63',60000,0,'succeeded','2027-02-18 03:15:00','2027-02-18 03:00:00'),
('18f92949b3185c7aafbb3a373bccf853','hana','cancelled_late','JF2R7JJPDF47','00020101021230550016A00000067701011201150000000000000000212JF2R7JJPDF4753037645406600.005802TH63040337',60000,0,'succeeded','2027-02-20 02:15:00','2027-02-20 02:00:00'),
('18f92949c3075c6371ea9852e1e87a91','hana','cancelled','BBE5D8PDRN5H','00020101021230550016A00000067701011201150000000000000000212BBE5D8PDRN5H53037645406600.005802TH6304944C',60000,0,'succeeded','2027-02-20 02:15:00','2027-02-20 02:00:00'),
('18f92949e5264115ebea4d9e5c9cbd19','leo','expired_unpaid','UFYPZ5AYXP4X','00020101021230550016A00000067701011201150000000000000000212UFYPZ5AYXP4X53037645406600.005802TH6304A3C2',60000,60000,'refunded','2027-02-20 02:15:00','2027-02-20 02:00:00'),
('18f92949fa40a35f078ffd663011b612','hana','paid_series_1','9VARJMNQQ7QF','00020101021230550016A000000677010112011500000000000000002129VARJMNQQ7QF530376454071800.005802TH63041E49',180000,0,'succeeded','2027-02-20 02:15:00','2027-02-20 02:00:00'),
('18f9294a1fa9e3b5c68725b42608f05d','hana','paid','9ZXXTVSCR7VH','00020101021230550016A000000677010112011500000000000000002129ZXXTVSCR7VH53037645406600.005802TH63046233',60000,0,'succeeded','2027-02-25 02:15:00','2027-02-25 02:00:00'),
('18f9294a3ca005a0bf495c2bbf83120a','hana','teaching','4V9D3YZU4ASE','00020101021230550016A000000677010112011500000000000000002124V9D3YZU4ASE53037645406600.005802TH6304AB8A',60000,0,'succeeded','2027-02-25 02:15:00','2027-02-25 02:00:00'),
('18f9294a4bd7230fb289c2167eb2ca2d','leo','arrived','T39M8EE58J55','00020101021230550016A00000067701011201150000000000000000212T39M8EE58J5553037645406600.005802TH6304FC46',60000,0,'succeeded','2027-02-25 02:15:00','2027-02-25 02:00:00'),
('18f9294a6350d8ee088d15bf09f17f84','leo','travelling','FS2TB23WWDSS','00020101021230550016A00000067701011201150000000000000000212FS2TB23WWDSS53037645406600.005802TH63045241',60000,0,'succeeded','2027-02-25 02:15:00','2027-02-25 02:00:00'),
('overdue_payment','hana','overdue_series_1','TETYDA9JWS4T','00020101021230550016A00000067701011201150000000000000000212TETYDA9JWS4T530376454071200.005802TH6304676A',120000,0,'expired','2027-02-26 00:15:00','2027-02-26 00:00:00'),
('18f9294a8b308f5b6bbdb23199bc9bcf','hana','regenerated_series_1','SHMQ4GGVYRWR','00020101021230550016A00000067701011201150000000000000000212SHMQ4GGVYRWR53037645406600.005802TH63042DB2',60000,0,'expired','2027-02-26 00:45:00','2027-02-26 00:30:00'),
('pending_payment','hana','accepted','3SDPEB5HPZU5','00020101021230550016A000000677010112011500000000000000002123SDPEB5HPZU553037645406600.005802TH63046770',60000,50000,'pending','2027-02-26 02:10:00','2027-02-26 01:55:00');

INSERT INTO `reports` (`id`,`reporter_id`,`reported_user_id`,`target_kind`,`target_id`,`category`,`description`,`content_text`,`created_at`,`state`,`resolution`,`resolved_at`) VALUES
('open_report','leo','anan','booking','completed_reported','conduct','',NULL,'2027-02-18 03:00:00','open',NULL,NULL),
('resolved_report','leo','ploy','booking','cancelled_by_staff','conduct','',NULL,'2027-02-19 03:00:00','resolved','teacher_cancellation','2027-02-19 03:00:00'),
('message_report','hana','ploy','message','18f9294aa91851765af9b12e1258ed4b','conduct','','สวัสดีค่ะ','2027-02-26 01:55:00','open',NULL,NULL);

INSERT INTO `saved_addresses` (`id`,`user_id`,`name`,`address`,`lat`,`lng`) VALUES
('18f929492feac9a2645197228d73936e','hana','Home','12/3 ซอยสุขุมวิท 31, floor 8',13.737421e0,100.565987e0);

INSERT INTO `staff_actions` (`id`,`actor_id`,`affected_user_id`,`kind`,`target_id`,`reason`,`created_at`) VALUES
('18f929494515061eefca5c0987cdac16','nok','tom','suspend_user','tom','Repeated no-shows.','2027-02-15 02:00:00'),
('18f9294984335e9b761fd3441229d257','nok','anan','confirm_payment','debt_payment',NULL,'2027-02-17 03:00:00'),
('18f92949aa35c6429ab1236c8c465b1f','nok','ploy','resolve_report','resolved_report','Checked with both sides.','2027-02-19 03:00:00'),
('18f92949eb3ed84967bd4fc56f34936c','nok','ploy','approve_withdrawal','paid_withdrawal',NULL,'2027-02-20 02:00:00'),
('18f92949ee9cb2b1212a4227f59fcb01','nok','ploy','reject_withdrawal','rejected_withdrawal','The account is closed.','2027-02-20 02:00:00'),
('18f9294a16e3ca10f0358dc71d92c345','nok','leo','confirm_payment','18f92949e5264115ebea4d9e5c9cbd19',NULL,'2027-02-23 03:00:00'),
('18f9294ad0bf7fce8917d36e7751bb75','nok','hana','confirm_payment','pending_payment',NULL,'2027-02-26 01:55:00');

INSERT INTO `teacher_profiles` (`user_id`,`status`,`reject_reason`,`submitted_at`,`submission_count`,`decided_at`,`approved_name`,`bio`,`years_teaching`,`teaching_history`,`languages`,`lat`,`lng`,`radius_km`,`accepts_qr`,`accepts_cash`,`rating_avg`,`rating_count`,`rating_sum`,`completed_lesson_count`) VALUES
('sasi','pending',NULL,'2027-02-15 02:00:00',1,NULL,NULL,'Session drummer. I teach rock, funk and reading.',7,'[]','[\"th\"]',13.745e0,100.535e0,15,1,0,0.00,0,0,0),
('ploy','approved',NULL,'2027-02-15 02:00:00',1,NULL,'Ploy S.','Classical and pop piano for children and adults.',9,'[]','[\"th\", \"en\"]',13.745e0,100.535e0,10,1,1,5.00,1,5,2),
('anan','approved',NULL,'2027-02-15 02:00:00',1,NULL,'Anan K.','Classical and pop piano for children and adults.',9,'[]','[\"th\", \"en\"]',13.745e0,100.535e0,10,1,1,0.00,0,0,2);

INSERT INTO `upload_quotas` (`user_id`,`day`,`upload_count`) VALUES
('hana','2027-02-26',1),
('sasi','2027-02-15',1),
('ploy','2027-02-16',1);

INSERT INTO `wallet_txns` (`id`,`event_key`,`amount_satang`,`booking_id`,`created_at`,`user_id`,`type`,`reason`,`withdrawal_id`) VALUES
('18f9294966762376e26771c833ebf881','booking:completed:7:lesson_earning',54000,'completed','2027-02-16 03:00:00','ploy','earning','lesson_earning',NULL),
('18f929497ef6b15d7a57b558b9ff6214','booking:completed_cash:6:lesson_earning',54000,'completed_cash','2027-02-17 03:00:00','anan','earning','lesson_earning',NULL),
('18f929497f0dc8023b633ba795e737af','booking:completed_cash:6:cash_collected',-60000,'completed_cash','2027-02-17 03:00:00','anan','payout','cash_collected',NULL),
('18f9294984226fc50c366ac3746b5a27','transfer:KB0001:debt_settlement',6000,NULL,'2027-02-17 03:00:00','anan','debt_settlement','debt_settlement',NULL),
('18f929498f40ae084f3af22e6f91bf2e','booking:completed_reported:6:lesson_earning',54000,'completed_reported','2027-02-18 03:00:00','anan','earning','lesson_earning',NULL),
('18f929498f4e024a22618fe385f6ddf7','booking:completed_reported:6:cash_collected',-60000,'completed_reported','2027-02-18 03:00:00','anan','payout','cash_collected',NULL),
('18f92949a45fc18d1c49e488439dccb5','booking:cancelled_by_staff:7:lesson_earning',54000,'cancelled_by_staff','2027-02-19 03:00:00','ploy','earning','lesson_earning',NULL),
('18f92949a8dc10a36991d8d03c2b3d38','booking:cancelled_by_staff:8:earning_reversal',-54000,'cancelled_by_staff','2027-02-19 03:00:00','ploy','earning','earning_reversal',NULL),
('18f92949a94e4dfd7e1d8a4586ee62cb','booking:cancelled_by_staff:8:lesson_refund',60000,'cancelled_by_staff','2027-02-19 03:00:00','leo','refund','lesson_refund',NULL),
('18f92949ba2795b7ac64f9a0afdb6795','booking:cancelled_late:4:lesson_refund',30000,'cancelled_late','2027-02-20 02:00:00','hana','refund','lesson_refund',NULL),
('18f92949ba381acf515e0a29b8e85eb8','booking:cancelled_late:4:cancellation_earning',27000,'cancelled_late','2027-02-20 02:00:00','ploy','earning','cancellation_earning',NULL),
('18f92949cacf79d351a4812d3d423e08','booking:cancelled:4:lesson_refund',60000,'cancelled','2027-02-20 02:00:00','hana','refund','lesson_refund',NULL),
('18f92949e9498b6b9d11e227db6f62e0','withdrawal:paid_withdrawal:withdrawal',-20000,NULL,'2027-02-20 02:00:00','ploy','withdrawal','withdrawal','paid_withdrawal'),
('18f92949ed2f6213792ef2be34382caf','withdrawal:rejected_withdrawal:withdrawal',-10000,NULL,'2027-02-20 02:00:00','ploy','withdrawal','withdrawal','rejected_withdrawal'),
('18f92949eea1f0d59a78237a1e5ae699','withdrawal:rejected_withdrawal:withdrawal_return',10000,NULL,'2027-02-20 02:00:00','ploy','withdrawal','withdrawal_return','rejected_withdrawal'),
('18f92949f09e6b537f3e13e64c044f35','withdrawal:requested_withdrawal:withdrawal',-15000,NULL,'2027-02-20 02:00:00','ploy','withdrawal','withdrawal','requested_withdrawal'),
('18f9294a0e7425fad23c9660008aca62','booking:paid_series_1:7:lesson_earning',54000,'paid_series_1','2027-02-23 03:00:00','ploy','earning','lesson_earning',NULL),
('18f9294a16cceff33242204f615c0acb','transfer:KB0002:late_payment',60000,'expired_unpaid','2027-02-23 03:00:00','leo','refund','late_payment',NULL),
('18f9294abcfdb1f082e76bdd7d1ccb8d','booking:requested:1:lesson_payment',-60000,'requested','2027-02-26 01:55:00','hana','spend','lesson_payment',NULL),
('18f9294ad0a2c40415c6938df4ee8590','transfer:KB0003:partial_payment',50000,'accepted','2027-02-26 01:55:00','hana','refund','partial_payment',NULL);

INSERT INTO `wallets` (`user_id`,`balance_satang`,`total_earned_satang`) VALUES
('hana',80000,0),
('leo',120000,0),
('ploy',100000,135000),
('anan',-6000,108000);

INSERT INTO `withdrawals` (`id`,`user_id`,`idempotency_key`,`bank_code`,`account_name`,`account_number`,`amount_satang`,`created_at`,`state`,`bank_reference`,`reject_reason`,`decided_at`) VALUES
('paid_withdrawal','ploy','18f92949e5cfe19b37eaaf31643c21e3','004','Hana Sato','1234564821',20000,'2027-02-20 02:00:00','paid','KB20270226',NULL,'2027-02-20 02:00:00'),
('rejected_withdrawal','ploy','18f92949ec32b9db924b0ef44ebf6750','004','Hana Sato','1234564821',10000,'2027-02-20 02:00:00','rejected',NULL,'The account is closed.','2027-02-20 02:00:00'),
('requested_withdrawal','ploy','18f92949ef9da2b4da3f27dd191ce4a6','004','Hana Sato','1234564821',15000,'2027-02-20 02:00:00','requested',NULL,NULL,NULL);

INSERT INTO `application_documents` (`id`,`teacher_id`,`kind`,`file_key`) VALUES
('18f9294940f4d253e860468934c38ffe','sasi','id','6b9683400a55b00738a223070bf272f1');

INSERT INTO `booking_transitions` (`booking_id`,`sequence_number`,`status`,`actor_role`,`actor_id`,`created_at`) VALUES
('completed',1,'requested','learner','hana','2027-02-15 02:00:00'),
('completed',2,'accepted','teacher','ploy','2027-02-15 02:00:00'),
('completed',3,'paid','system',NULL,'2027-02-15 02:00:00'),
('completed',4,'travelling','teacher','ploy','2027-02-16 03:00:00'),
('completed',5,'arrived','teacher','ploy','2027-02-16 03:00:00'),
('completed',6,'teaching','teacher','ploy','2027-02-16 03:00:00'),
('completed',7,'completed','teacher','ploy','2027-02-16 03:00:00'),
('completed_cash',1,'requested','learner','hana','2027-02-16 03:00:00'),
('completed_cash',2,'accepted','teacher','anan','2027-02-16 03:00:00'),
('completed_cash',3,'travelling','teacher','anan','2027-02-17 03:00:00'),
('completed_cash',4,'arrived','teacher','anan','2027-02-17 03:00:00'),
('completed_cash',5,'teaching','teacher','anan','2027-02-17 03:00:00'),
('completed_cash',6,'completed','teacher','anan','2027-02-17 03:00:00'),
('completed_reported',1,'requested','learner','leo','2027-02-17 03:00:00'),
('completed_reported',2,'accepted','teacher','anan','2027-02-17 03:00:00'),
('completed_reported',3,'travelling','teacher','anan','2027-02-18 03:00:00'),
('completed_reported',4,'arrived','teacher','anan','2027-02-18 03:00:00'),
('completed_reported',5,'teaching','teacher','anan','2027-02-18 03:00:00'),
('completed_reported',6,'completed','teacher','anan','2027-02-18 03:00:00'),
('cancelled_by_staff',1,'requested','learner','leo','2027-02-18 03:00:00'),
('cancelled_by_staff',2,'accepted','teacher','ploy','2027-02-18 03:00:00'),
('cancelled_by_staff',3,'paid','system',NULL,'2027-02-18 03:00:00'),
('cancelled_by_staff',4,'travelling','teacher','ploy','2027-02-19 03:00:00'),
('cancelled_by_staff',5,'arrived','teacher','ploy','2027-02-19 03:00:00'),
('cancelled_by_staff',6,'teaching','teacher','ploy','2027-02-19 03:00:00'),
('cancelled_by_staff',7,'completed','teacher','ploy','2027-02-19 03:00:00'),
('cancelled_by_staff',8,'cancelled','staff','nok','2027-02-19 03:00:00'),
('cancelled_late',1,'requested','learner','hana','2027-02-20 02:00:00'),
('cancelled_late',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('cancelled_late',3,'paid','system',NULL,'2027-02-20 02:00:00'),
('cancelled_late',4,'cancelled','learner','hana','2027-02-20 02:00:00'),
('cancelled',1,'requested','learner','hana','2027-02-20 02:00:00'),
('cancelled',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('cancelled',3,'paid','system',NULL,'2027-02-20 02:00:00'),
('cancelled',4,'cancelled','learner','hana','2027-02-20 02:00:00'),
('cancelled_request',1,'requested','learner','hana','2027-02-20 02:00:00'),
('cancelled_request',2,'cancelled','learner','hana','2027-02-20 02:00:00'),
('declined',1,'requested','learner','hana','2027-02-20 02:00:00'),
('declined',2,'declined','teacher','ploy','2027-02-20 02:00:00'),
('expired_unanswered',1,'requested','learner','hana','2027-02-20 02:00:00'),
('expired_unanswered',2,'expired','system',NULL,'2027-02-21 02:00:00'),
('expired_unpaid',1,'requested','learner','leo','2027-02-20 02:00:00'),
('expired_unpaid',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('expired_unpaid',3,'expired','system',NULL,'2027-02-20 02:15:00'),
('paid_series_1',1,'requested','learner','hana','2027-02-20 02:00:00'),
('paid_series_1',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('paid_series_1',3,'paid','system',NULL,'2027-02-20 02:00:00'),
('paid_series_1',4,'travelling','teacher','ploy','2027-02-23 03:00:00'),
('paid_series_1',5,'arrived','teacher','ploy','2027-02-23 03:00:00'),
('paid_series_1',6,'teaching','teacher','ploy','2027-02-23 03:00:00'),
('paid_series_1',7,'completed','teacher','ploy','2027-02-23 03:00:00'),
('paid_series_2',1,'requested','learner','hana','2027-02-20 02:00:00'),
('paid_series_2',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('paid_series_2',3,'paid','system',NULL,'2027-02-20 02:00:00'),
('paid_series_3',1,'requested','learner','hana','2027-02-20 02:00:00'),
('paid_series_3',2,'accepted','teacher','ploy','2027-02-20 02:00:00'),
('paid_series_3',3,'paid','system',NULL,'2027-02-20 02:00:00'),
('paid',1,'requested','learner','hana','2027-02-25 02:00:00'),
('paid',2,'accepted','teacher','ploy','2027-02-25 02:00:00'),
('paid',3,'paid','system',NULL,'2027-02-25 02:00:00'),
('accepted_cash',1,'requested','learner','hana','2027-02-25 02:00:00'),
('accepted_cash',2,'accepted','teacher','anan','2027-02-25 02:00:00'),
('teaching',1,'requested','learner','hana','2027-02-25 02:00:00'),
('teaching',2,'accepted','teacher','ploy','2027-02-25 02:00:00'),
('teaching',3,'paid','system',NULL,'2027-02-25 02:00:00'),
('teaching',4,'travelling','teacher','ploy','2027-02-26 01:30:00'),
('teaching',5,'arrived','teacher','ploy','2027-02-26 01:30:00'),
('teaching',6,'teaching','teacher','ploy','2027-02-26 01:30:00'),
('arrived',1,'requested','learner','leo','2027-02-25 02:00:00'),
('arrived',2,'accepted','teacher','anan','2027-02-25 02:00:00'),
('arrived',3,'paid','system',NULL,'2027-02-25 02:00:00'),
('arrived',4,'travelling','teacher','anan','2027-02-26 01:30:00'),
('arrived',5,'arrived','teacher','anan','2027-02-26 01:30:00'),
('travelling',1,'requested','learner','leo','2027-02-25 02:00:00'),
('travelling',2,'accepted','teacher','ploy','2027-02-25 02:00:00'),
('travelling',3,'paid','system',NULL,'2027-02-25 02:00:00'),
('travelling',4,'travelling','teacher','ploy','2027-02-26 01:30:00'),
('overdue_series_1',1,'requested','learner','hana','2027-02-26 00:00:00'),
('overdue_series_1',2,'accepted','teacher','anan','2027-02-26 00:00:00'),
('overdue_series_1',3,'expired','system',NULL,'2027-02-26 00:15:00'),
('overdue_series_2',1,'requested','learner','hana','2027-02-26 00:00:00'),
('overdue_series_2',2,'accepted','teacher','anan','2027-02-26 00:00:00'),
('overdue_series_2',3,'expired','system',NULL,'2027-02-26 00:15:00'),
('regenerated_series_1',1,'requested','learner','hana','2027-02-26 00:00:00'),
('regenerated_series_1',2,'accepted','teacher','anan','2027-02-26 00:00:00'),
('regenerated_series_1',3,'expired','system',NULL,'2027-02-26 00:15:00'),
('regenerated_series_2',1,'requested','learner','hana','2027-02-26 00:00:00'),
('regenerated_series_2',2,'accepted','teacher','anan','2027-02-26 00:00:00'),
('regenerated_series_2',3,'expired','system',NULL,'2027-02-26 00:15:00'),
('regenerated_series_2',4,'accepted','learner','hana','2027-02-26 00:30:00'),
('regenerated_series_2',5,'expired','system',NULL,'2027-02-26 00:45:00'),
('accepted_cash_of_leo',1,'requested','learner','leo','2027-02-26 00:30:00'),
('accepted_cash_of_leo',2,'accepted','teacher','anan','2027-02-26 00:30:00'),
('requested',1,'requested','learner','hana','2027-02-26 01:55:00'),
('requested_series_1',1,'requested','learner','leo','2027-02-26 01:55:00'),
('requested_series_1',2,'cancelled','learner','leo','2027-02-26 01:55:00'),
('requested_series_2',1,'requested','learner','leo','2027-02-26 01:55:00'),
('requested_series_3',1,'requested','learner','leo','2027-02-26 01:55:00'),
('accepted',1,'requested','learner','hana','2027-02-26 01:55:00'),
('accepted',2,'accepted','teacher','ploy','2027-02-26 01:55:00');

INSERT INTO `calls` (`id`,`conversation_id`,`caller_id`,`callee_id`,`kind`,`answered_at`,`answering_device_id`,`expires_at`,`outcome`,`duration_seconds`) VALUES
('call-1','conversation','hana','ploy','voice',NULL,NULL,NULL,'no_answer',NULL);

INSERT INTO `conversation_members` (`conversation_id`,`user_id`,`other_user_id`,`last_activity_at`,`last_sequence`,`last_read_sequence`,`unread_count`) VALUES
('conversation','hana','ploy','2027-02-26 01:55:00',4,0,1),
('conversation','ploy','hana','2027-02-26 01:55:00',4,0,3);

INSERT INTO `device_tokens` (`token`,`user_id`,`auth_session_id`,`platform`) VALUES
('device-1','hana','18f929491c0918c13977151e4ee1660d','android');

INSERT INTO `lesson_notes` (`booking_id`,`learner_id`,`teacher_id`,`covered_text`,`practice_text`,`file_keys`,`translation_state`,`translated_covered_text`,`translated_practice_text`,`created_at`,`updated_at`) VALUES
('completed','hana','ploy','บันไดเสียงซีเมเจอร์','','[\"252a16ccf510c8c92a7641e5c9bbeed3\"]','translated','C major scale',NULL,'2027-02-16 03:00:00','2027-02-16 03:00:00');

INSERT INTO `messages` (`id`,`conversation_id`,`sequence`,`sender_id`,`client_message_id`,`created_at`,`text`,`file_key`,`translation_state`,`translated_text`,`source_language`,`call_kind`,`call_outcome`,`call_duration_seconds`) VALUES
('18f9294aa91851765af9b12e1258ed4b','conversation',1,'ploy','18f9294aa81521c627429cf302876033','2027-02-26 01:30:00','สวัสดีค่ะ',NULL,'translated','Hello','th',NULL,NULL,NULL),
('18f9294aaba9e11f8190dc5b576f224c','conversation',2,'hana','18f9294aaa8c861f50153c4dc6405930','2027-02-26 01:30:00','See you on Monday',NULL,'unavailable',NULL,NULL,NULL,NULL,NULL),
('18f9294aaf37f921444efa082e1775cc','conversation',3,'hana','18f9294aae41398c0e907e42f8e763c3','2027-02-26 01:30:00','','dd0d60fe17b20853a8a612e4bdca3e3b','not_needed',NULL,NULL,NULL,NULL,NULL),
('18f9294ab5114d345360448551dd4845','conversation',4,'hana',NULL,'2027-02-26 01:55:00','',NULL,'not_needed',NULL,NULL,'voice','no_answer',NULL);

INSERT INTO `portfolio_items` (`id`,`teacher_id`,`kind`,`file_key`,`caption`) VALUES
('18f929493838a7819deab6c7f25664c0','ploy','photo','45318664a9dbf9bb892b0538549eb794','Recital'),
('18f929493d78d0070f41ff986e69ff21','ploy','video','4d7a3601f23e997934d4e4f248e478c7','Etude');

INSERT INTO `reschedule_requests` (`id`,`booking_id`,`proposed_by`,`new_start_at`,`state`,`expires_at`,`created_at`) VALUES
('pending_proposal','paid','hana','2027-03-01 06:00:00','pending','2027-03-01 03:00:00','2027-02-25 02:00:00'),
('18f9294a310c57528bae88e8e5e9bdfa','accepted_cash','hana','2027-03-03 09:00:00','accepted','2027-03-03 06:00:00','2027-02-25 02:00:00');

INSERT INTO `reviews` (`id`,`booking_id`,`learner_id`,`teacher_id`,`subject`,`stars`,`text`,`created_at`,`hidden_at`) VALUES
('review','completed','hana','ploy','piano',5,'Patient and clear.','2027-02-16 03:00:00',NULL);

INSERT INTO `teacher_listings` (`teacher_id`,`subject`,`language`,`price_per_hour_satang`,`rating_avg`,`lat`,`lng`,`lat_band`) VALUES
('anan','guitar','any',60000,0.00,13.745e0,100.535e0,1374),
('ploy','piano','any',60000,5.00,13.745e0,100.535e0,1374),
('anan','guitar','en',60000,0.00,13.745e0,100.535e0,1374),
('ploy','piano','en',60000,5.00,13.745e0,100.535e0,1374),
('anan','guitar','th',60000,0.00,13.745e0,100.535e0,1374),
('ploy','piano','th',60000,5.00,13.745e0,100.535e0,1374);

INSERT INTO `teacher_name_suffixes` (`teacher_id`,`suffix`) VALUES
('anan',' k.'),
('ploy',' s.'),
('ploy','.'),
('anan','.'),
('anan','an k.'),
('anan','anan k.'),
('sasi','asi'),
('sasi','i'),
('anan','k.'),
('ploy','loy s.'),
('anan','n k.'),
('anan','nan k.'),
('ploy','oy s.'),
('ploy','ploy s.'),
('ploy','s.'),
('sasi','sasi'),
('sasi','si'),
('ploy','y s.');

INSERT INTO `teacher_subjects` (`id`,`teacher_id`,`subject`,`price_per_hour_satang`) VALUES
('18f929491ff0be7535398d4600a6c0f7','ploy','piano',60000),
('18f9294921981f071c14d8cf71ec6383','anan','guitar',60000),
('18f929494028dcc58e6d0dc8c8e3effb','sasi','drums',45000);
