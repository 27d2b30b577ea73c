CREATE UNLOGGED TABLE public.download_pauses (
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE UNLOGGED TABLE public.nearby_pages (
    key text NOT NULL,
    gzipped_json bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.request_counts (
    key text NOT NULL,
    hits integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id bigint NOT NULL,
    osm_token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.tickets (
    id bigint NOT NULL,
    holder uuid DEFAULT gen_random_uuid() NOT NULL,
    queue text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE public.tickets ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.tickets_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.uploads (
    user_id bigint NOT NULL,
    file_name text NOT NULL,
    attempt_id uuid,
    delivered_at timestamp with time zone,
    remote_id bigint,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id bigint NOT NULL,
    sync_document bytea
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.migrations VALUES (1, '1799340000000_first-schema', '2027-01-09 06:03:47.799045');
INSERT INTO public.request_counts VALUES ('dc21118f30e9dcb25e8bb8fe48ec927eb0f6327b725b5130e8ab6fc3d2bee3ef', 10, '2027-01-09 06:04:47.955319+00');
INSERT INTO public.request_counts VALUES ('1320953690e70714e0e4dd68b71ea0473d418a82776ee9f9ed9f7c19efa3a373', 10, '2027-01-09 06:04:47.996778+00');
INSERT INTO public.request_counts VALUES ('791e1c03f319c367a64623a7b01bc6c00d8421919eacf9e88a3958aa9cf3b58a', 20, '2027-01-09 06:04:48.195119+00');
INSERT INTO public.sessions VALUES ('cfed377c-68f1-4a1a-aef0-1ac546917529', 1002, 'cb6ddb169e85deb91fc31603a5fe72c063403cbec25bc4b6987d5e33c86375ce', '2127-01-09 06:03:48.17134+00');
INSERT INTO public.sessions VALUES ('a053a345-163d-45c8-a493-af24ebeec802', 1001, 'e464e769f5b52267f1cb2db034208453e5c5281eae0adfde3b663d0bde4f4926', '2127-01-09 06:03:48.190919+00');
INSERT INTO public.uploads VALUES (1002, 'e6a09213258c4bbe8d4bb06a6a906d06.gpx', '75e8e561-3616-4dd2-be15-f9f13385ff8c', '2027-01-09 06:03:48.153252+00', 5001, '2126-02-08 06:03:48.141879+00');
INSERT INTO public.uploads VALUES (1001, '0aa3b37b1de04bf5a35ea5a591b86b6d.gpx', '3d34f11a-13de-4374-a412-8705d3171a19', '2027-01-09 06:03:48.756088+00', 5002, '2126-02-08 06:03:48.750226+00');
INSERT INTO public.uploads VALUES (1001, '32b1b121049e471f9ec9f40465fe1e29.gpx', '597bd9b5-8e0b-4da8-9186-bfa00cf84c97', '2027-01-09 06:03:48.884067+00', 5003, '2126-02-08 06:03:48.820634+00');
INSERT INTO public.users VALUES (1002, '\x01f3d356bf722215c829b5af9d37ac0be906ae3840615dff0e8b986008e9a6e5f847f88c50b452b9c5e769b2d95efb3b12dd7966f8c7df83e69481827af187c1a25ba073a90c734e8fc4261d2b7df782be5c11685029178d700d39efb167ccc8756bb2767c8d9da2b9ed711b345d39be5082f188f9d75722094b8c6120ae7038d2d6775162e939de184c36606d1af9c9a5ea8694d0e311210e033f8a42e4c1b71c136fe200c7855d84573649ce674ae03cd254772052256771ba67914d6bffec491f228a185fa77e839c867412db5b5fdc80f7291b6d2701b528dd3f8e03aae98a9b668191c1082355cd2aa07c0dc3b207c742293df27a50fe1ec5d612bc1f8d6726e3d81c138ee62c160ed8fb616603ed44fdf98c11ed66fbec8d1d7e65e34306c60bc8c55129b6f7dc0aee731e9d1ee835c300d9dccd798631412d8ecac9523d6e599ebc037a39a988db0664e1d15c3ca752804702b56db51349988d8b08791937273d50d7b102cd963765652ddfec228add507f616fcdc3d602d032ca39235af20821fc3a72ff0f0ecd2815442b84394af5d7f160667257febe746b9e24d472d86a4acb079e3759b5821a30359f5a10ced1016690bcb1bf36e490b8f7579f5179f890e768820a6385a8a2947dfc6697d40477f8a252d9cd2951cfae16e32ead38bc615ebabc65c97f58349e8139d9a0284830ac5ddb8105959e5a025d34c6b6e40b7bbf5ddc62d87bddbaa229');
INSERT INTO public.users VALUES (1001, '\x0150364656b865767b48727c59c8a6529babea771c0bc02c25d9117ee0d5e81b0c0629f01c58e4b69ba9ec03727381c2a8408eea415b44ca34cb940808b467ce83bc5d8c0f3b8ea19c2c6bc7c29d99ea196add078fc5a7c593133ff27a5ee8ff2e5ebe1641bb9b9ca05a69067ca009ee532feedae06fe42768bb0d5dcb8358330cb8afb147e94b9f2be838616c33a59751124feeab0fe63ea35f1258de44e46cde478c9eb2b8b8743a3ac83a27ec37592c32f057bd5e6918322a6e15f8b17147acfd1783f756d460e1ff2518a38ac55b3db0064ec7c13445b75b50c9b8f311aa21eff5977db71ea74f8ae5131da9cabb191beb1771896c0e5ed95139cd03398310bca422b38a4f392689ef081ba0f2972c1a81501d73b15dabb8c1ace78287ee7743fec4bf4b3b229cddc3d2b18bd11d8bea27ad660849e2d611917211e1622220c84e0ccb1101a229f54983a89ea27724b526b71645cc6f2371dccd618d6c0a560dea535e19c4ff62a881584d566893bee0221a12f1a54145b4a883f9c13860fcc4e9aaf58894d87b6b3411c676ab6f85c808db4e2df02e02ac0604bf4308657ff89a701f4463199795ae952860e8d778c23e31111e214364e1304aa1baf41f8657b6eeabd20fa06855ea3c1443c50b9eb9997fe913798be70ed25ab03d8fdb42c13d4b96c5799a5ed3b6624e22ad31e8da4b41df1e78e15e3f25a9df07c1396d0fa4c2909e4f3d3394120c8fb3bef7a32cbdbf7d16406f79f2d6dafae37654ed9add0b00b23352797092878b736363d3358ec2d3645983da3f34bb4bbc5e5a0801696e8be8fd3d9a5d568fad277c58b8c2b5fc9e5ddf21d43a44d73f37ae3075b3afe6607a0279f3269360c8268b07d96379747f0dcf08a6172354213a084554e941185948bc31d103c37c2b969031b81b917aa0fc7271caebbe8d33221b3cfc78c90321860b1f232b45fef923ad2374c3542b90b300a357412f46636cf72eae9df694d6cbcd29c541a5db2993a0a60c2c2b67029e3631aa93208d08bcabffcc6a6d1fc05e6c244aac956825f1a0facdfffde5e2bb2ff0bb583cc818f993915876d6b47affefbe2aff82e3ff2c055846e2181cfa2f59bbba8a134fa40ffef6c63f353c94c0f2925001589fe6e8aad915ef3abe34e82de2804e3181b1140d217f9cd8f60c2595c9a854cf8ed0a388824ff339c7d536db4928e9ab6fd35ea7b27b5aa3cec5e8aacf8f0a4cdd0e33a4d102eb9c69749073096b91dd9607bef65e52940efa4b6a7b7946e820ad1bd39764e50934bc755062082aede31c803b1e600df721e5b1facdc69c4ee557a6a05958db2a4220af97fbaea1a5add2eac3efe4794416fdd254f936d021d2852edea9116e44470473d41ed170c1871c134ade987d6ccb517ee5ff5244f923232823e7a44a67c186631ae20025cd459a31f924d5e8ff535b49ce9fa9fa23ace88df6bdc89f91b3d281104b08d5b86ee0');
SELECT pg_catalog.setval('public.migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.tickets_id_seq', 3, true);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.nearby_pages
    ADD CONSTRAINT nearby_pages_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.request_counts
    ADD CONSTRAINT request_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (holder);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_pkey PRIMARY KEY (user_id, file_name);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX tickets_queue_id_idx ON public.tickets USING btree (queue, id);
CREATE INDEX uploads_expires_at_idx ON public.uploads USING btree (expires_at);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
